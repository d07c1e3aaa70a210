import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'accent', size = 22 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

export function IconSquare({ name, color, size = 40 }: IconProps): ReactNode {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: Math.max(RADII.icon, 0.3 * size) };
  return (
    <View style={[styles.square, shape, { backgroundColor: colors.tint }]}>
      <Icon name={name} color={color} size={0.55 * size} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
