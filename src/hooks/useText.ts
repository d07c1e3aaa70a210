import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { getFormatters, type Formatters } from '@/i18n/formatters';

/** Returns the translation function and the number and date formatters of the current language. */
export function useText(): Formatters & { t: TFunction } {
  const { t, i18n } = useTranslation();
  return { t, ...getFormatters(i18n.language) };
}
