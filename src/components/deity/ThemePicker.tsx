import { THEME_KEYS, type ThemeKey } from '@core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { getGradient, MIN_TARGET_SIZE } from '@/constants/theme';
import { useText } from '@/hooks/useText';

interface ThemePickerProps {
  selectedKey: ThemeKey;
  onSelect: (themeKey: ThemeKey) => void;
}

export function ThemePicker({ selectedKey, onSelect }: ThemePickerProps): ReactNode {
  const { t } = useText();
  return (
    <Stack gap={8}>
      <AppText variant="strong">{`${t('deity.colorLabel')} · ${t(`deity.colors.${selectedKey}`)}`}</AppText>
      <Row role="radiogroup" gap={6} isWrapping>
        {THEME_KEYS.map((themeKey) => (
          <Touchable
            key={themeKey}
            role="radio"
            label={t(`deity.colors.${themeKey}`)}
            aria-checked={themeKey === selectedKey}
            onPress={() => onSelect(themeKey)}
            style={[styles.swatch, { backgroundColor: getGradient(themeKey)[1] }]}
          >
            {themeKey === selectedKey && <Icon name="checkmark" color="onGradient" size={26} />}
          </Touchable>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
});
