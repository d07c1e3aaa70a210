import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, MIN_TARGET_SIZE, RADII, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', content: 'onAccent', border: 'transparent' },
  secondary: { background: 'tint', content: 'accent', border: 'transparent' },
  neutral: { background: 'card', content: 'text', border: 'transparent' },
  outline: { background: 'background', content: 'accent', border: 'border' },
  text: { background: 'transparent', content: 'accent', border: 'transparent' },
  danger: { background: 'danger', content: 'onAccent', border: 'transparent' },
  dangerText: { background: 'transparent', content: 'danger', border: 'transparent' },
  onGradient: { background: 'gradientSurface', content: 'onGradient', border: 'transparent' },
  dim: { background: 'dimBackground', content: 'dimText', border: 'gradientSurface' },
} satisfies Record<string, Record<string, ColorName>>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  /** The visible text if it differs from `label`. Null shows the icon alone. */
  text?: string | null;
  icon?: IconName;
  variant?: ButtonVariant;
  isSmall?: boolean;
  isBusy?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  text = label,
  icon,
  variant = 'primary',
  isSmall,
  isBusy,
  maxFontSizeMultiplier = 1.5,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, content, border } = VARIANTS[variant];
  return (
    <Touchable
      {...touchableProps}
      label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isSmall && styles.small,
        text === null && styles.round,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon name={icon} color={content} />
      )}
      {text !== null && (
        <AppText
          variant={isSmall ? 'strong' : 'label'}
          color={content}
          isCentered
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.text}
        >
          {text}
        </AppText>
      )}
    </Touchable>
  );
}

export function IconButton(props: ButtonProps & { icon: IconName }): ReactNode {
  return <Button variant="neutral" {...props} text={null} isSmall />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  small: { minHeight: MIN_TARGET_SIZE },
  round: { width: MIN_TARGET_SIZE, paddingHorizontal: 0 },
  // Android 15 can hide the last word of a label that has no horizontal room.
  text: { flexShrink: 1, paddingHorizontal: 2 },
});
