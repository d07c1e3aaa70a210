import type { ReactNode } from 'react';

import { useIsCompact } from '@/hooks/useIsCompact';

import { AppText } from './AppText';
import { Stack } from './Stack';

interface HeroFigureProps {
  heading: string;
  figure: string;
  caption: string;
  /** A figure with more characters than this is set smaller. */
  fullSizeLength?: number;
  testID?: string;
}

/** A large number between two lines of text, for a `HeroCard`. */
export function HeroFigure({
  heading,
  figure,
  caption,
  fullSizeLength = 4.5,
  testID,
}: HeroFigureProps): ReactNode {
  const isCompact = useIsCompact();
  const size = (isCompact ? 46 : 58) * Math.min(1, fullSizeLength / figure.length);
  const lineProps = {
    color: 'onGradient',
    size: isCompact ? 14 : 16,
    maxFontSizeMultiplier: 1.1,
    isCentered: true,
  } as const;
  return (
    <Stack accessible>
      <AppText {...lineProps}>{heading}</AppText>
      <AppText
        testID={testID}
        variant="number"
        color="onGradient"
        size={size}
        maxFontSizeMultiplier={1}
        isCentered
      >
        {figure}
      </AppText>
      <AppText {...lineProps}>{caption}</AppText>
    </Stack>
  );
}
