import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { useIsCompact } from '@/hooks/useIsCompact';
import { useTheme } from '@/hooks/useTheme';

import { Stack } from './Stack';

interface ProgressRingProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  children: ReactNode;
}

/** A gold ring around `children`, for a `HeroCard`. */
export function ProgressRing({ label, fraction, children }: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const size = useIsCompact() ? 164 : 204;
  return (
    <Stack isCentered>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.floor(100 * fraction)}
      >
        <CircularProgress
          size={size}
          width={size / 17}
          fill={100 * fraction}
          rotation={0}
          lineCap="round"
          tintColor={colors.gold}
          backgroundColor={colors.gradientSurface}
        />
      </View>
      <Stack isCentered style={StyleSheet.absoluteFill}>
        {children}
      </Stack>
    </Stack>
  );
}
