import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

import type { Formatters } from '@/i18n/formatters';

interface LocalizedText extends Formatters {
  t: TFunction;
}

export const TextContext = createContext<LocalizedText | null>(null);

/** Returns the translation function and the number and date formatters of the current language. */
export function useText(): LocalizedText {
  const text = use(TextContext);
  if (!text) {
    throw new Error('useText requires a TextProvider');
  }
  return text;
}
