import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { FONTS, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const VARIANTS = {
  title: { font: 'semibold', size: 32 },
  heading: { font: 'semibold', size: 20 },
  label: { font: 'semibold', size: 18 },
  strong: { font: 'semibold', size: 16 },
  body: { font: 'regular', size: 16 },
  caption: { font: 'regular', size: 14 },
  /** The divine name and the greeting. */
  sacred: { font: 'serif', size: 32 },
  /** Latin digits only, which allow a tighter line. */
  number: { font: 'semibold', size: 20 },
} as const;

/** Devanagari marks are clipped in a tighter line. */
const TEXT_LINE_HEIGHT = 1.5;
const NUMBER_LINE_HEIGHT = 1.25;
/** System font scaling stops at this size: larger text is legible already. */
const MAX_SCALED_SIZE = 40;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  size?: number;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  size = VARIANTS[variant].size,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const lineHeight = Math.ceil(
    size * (variant === 'number' ? NUMBER_LINE_HEIGHT : TEXT_LINE_HEIGHT),
  );
  return (
    <Text
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_SIZE / size)}
      {...textProps}
      style={[
        styles[VARIANTS[variant].font],
        isCentered && styles.centered,
        { color: colors[color], fontSize: size, lineHeight },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  regular: { fontFamily: FONTS.regular },
  semibold: { fontFamily: FONTS.semibold },
  serif: { fontFamily: FONTS.serif },
  centered: { textAlign: 'center' },
});
