import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';

interface NoticeProps {
  icon: IconName;
  title?: string;
  body: string;
  maxFontSizeMultiplier?: number;
  actions?: { label: string; onPress: () => void }[];
}

/** A calm banner in the flow of a screen. */
export function Notice({
  icon,
  title,
  body,
  maxFontSizeMultiplier = 2,
  actions,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors.tint }]}>
      <Icon name={icon} />
      <Stack isFlexible>
        {title !== undefined && <AppText variant="strong">{title}</AppText>}
        <AppText
          size={15}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          color={title ? 'mutedText' : 'text'}
        >
          {body}
        </AppText>
        {actions && (
          <Row gap={0} isWrapping style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} {...action} variant="text" isSmall />
            ))}
          </Row>
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12, padding: 16, borderRadius: RADII.card },
  actions: { marginLeft: -15, marginBottom: -12 },
});
