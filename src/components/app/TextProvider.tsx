import type { i18n as I18n } from 'i18next';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextContext } from '@/hooks/useText';
import { getFormatters } from '@/i18n/formatters';

/** Holds the app's one subscription to `i18n`, so that `useText` is only a context read. */
export function TextProvider({ i18n, children }: { i18n: I18n; children: ReactNode }): ReactNode {
  const { t } = useTranslation('translation', { i18n });
  const { language } = i18n;
  const text = useMemo(() => ({ t, ...getFormatters(language) }), [language, t]);
  return <TextContext value={text}>{children}</TextContext>;
}
