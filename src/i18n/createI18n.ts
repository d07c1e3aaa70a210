// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import type { Language } from '@core';
import { createInstance, type i18n as I18n } from 'i18next';

import { en } from './en';
import { hi } from './hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Numbers and dates follow the device's region, except that Hindi always groups by lakh. */
export function getLocaleTag(language: Language, regionCode: string | null): string {
  return language === 'hi' ? 'hi-IN' : `en-${regionCode || 'IN'}`;
}

export async function createI18n(localeTag: string): Promise<I18n> {
  const i18n = createInstance();
  await i18n.init({
    lng: localeTag,
    fallbackLng: 'en',
    resources: { en: { translation: en }, hi: { translation: hi } },
    // Text components do not interpret markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
