import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a label, and pressed and disabled looks. */
export function Touchable({
  label,
  role = 'button',
  disabled,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
