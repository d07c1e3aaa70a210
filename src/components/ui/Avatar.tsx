import { takeGraphemes } from '@core';
import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Stack } from './Stack';

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack
      aria-hidden
      isCentered
      style={{ width: size, height: size, borderRadius: 0.3 * size, backgroundColor: colors.tint }}
    >
      <AppText variant="strong" color="accent" size={0.42 * size} maxFontSizeMultiplier={1}>
        {takeGraphemes(name, 1).toUpperCase()}
      </AppText>
    </Stack>
  );
}
