import type { DayStatus } from '@core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '@/components/ui/Stack';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface DayMarkerProps {
  status: DayStatus;
  isToday: boolean;
  size: number;
  emptyColor?: ColorName;
  children: ReactNode;
}

/** A filled disc for a met goal, a dotted ring for another chant day and a solid ring for today. */
export function DayMarker({
  status,
  isToday,
  size,
  emptyColor = 'transparent',
  children,
}: DayMarkerProps): ReactNode {
  const { colors } = useTheme();
  const fillColors = { goalMet: colors.accent, chanted: colors.tint, empty: colors.transparent };
  const surface = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: fillColors[status],
    borderColor: status === 'empty' && !isToday ? colors[emptyColor] : colors.accent,
  };
  return (
    <Stack
      isCentered
      style={[styles.marker, status === 'chanted' && !isToday && styles.dotted, surface]}
    >
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  marker: { borderWidth: 2 },
  dotted: { borderStyle: 'dotted' },
});
