import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  isSelected: boolean;
}

export function Chip({ label, isSelected, style, ...touchableProps }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const surface = isSelected
    ? { backgroundColor: colors.tint, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.card };
  return (
    <Touchable
      role="radio"
      {...touchableProps}
      label={label}
      aria-checked={isSelected}
      style={[styles.chip, surface, style]}
    >
      <AppText
        variant="strong"
        color={isSelected ? 'accent' : 'text'}
        maxFontSizeMultiplier={1.5}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 8,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: 1.5,
  },
});
