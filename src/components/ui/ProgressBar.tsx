import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 100. Text beside the bar gives the figure to screen readers. */
  percent: number;
  isOnGradient?: boolean;
}

export function ProgressBar({ percent, isOnGradient }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.bar,
        { backgroundColor: isOnGradient ? colors.gradientSurface : colors.border },
      ]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: isOnGradient ? colors.gold : colors.accent },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
});
