import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from '@/components/ui/AppText';

function getSizeFactor(text: string): number {
  if (text.length <= 16) return 1;
  if (text.length <= 22) return 0.8;
  return text.length <= 44 ? 0.62 : 0.5;
}

const MIN_SIZE = 16;

/** The divine name or a mantra. A longer `text` is set smaller than `size`, and wraps. */
export function ChantTitle({
  text,
  size,
  ...textProps
}: AppTextProps & { text: string; size: number }): ReactNode {
  return (
    <AppText
      variant="sacred"
      size={Math.max(MIN_SIZE, size * getSizeFactor(text))}
      maxFontSizeMultiplier={1.1}
      {...textProps}
    >
      {text}
    </AppText>
  );
}
