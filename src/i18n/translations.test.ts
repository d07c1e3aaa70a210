import { parseInviteCode } from '@core';

import { createI18n, getLocaleTag } from './createI18n';
import { en } from './en';
import { formatTime, getFormatters } from './formatters';
import { hi } from './hi';

function listEntries(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(resource) {
  return Object.fromEntries(
    listEntries(resource).map(([key, text]) => [key, (text.match(/{{.+?}}/g) ?? []).sort()]),
  );
}

it('has the same keys and placeholders in both languages', () => {
  expect(listPlaceholders(hi)).toEqual(listPlaceholders(en));
});

it('has Devanagari in every Hindi text except the offer of English', () => {
  const latinKeys = listEntries(hi)
    .filter(([, text]) => !/\p{Script=Devanagari}/u.test(text))
    .map(([key]) => key);
  expect(latinKeys).toEqual(['languages.en.name', 'languages.en.hint']);
});

it.each([
  ['en-IN', 1, '1 mala'],
  ['en-IN', 2, '2 malas'],
  ['hi-IN', 0, '0 माला'],
  ['hi-IN', 11, '11 माला'],
])('pluralizes in %s for %i', async (localeTag, count, expected) => {
  const { t } = await createI18n(localeTag);
  expect(t('amounts.malas', { count })).toBe(expected);
});

it.each([
  ['en', 'IN', '1,25,604'],
  ['en', 'US', '125,604'],
  ['hi', 'US', '1,25,604'],
])('groups digits for %s in region %s', (language, regionCode, expected) => {
  expect(getFormatters(getLocaleTag(language, regionCode)).formatNumber(125_604)).toBe(expected);
});

it.each([
  ['en-IN', '00:05', '12:05', 'am'],
  ['en-IN', '12:00', '12:00', 'pm'],
  ['hi-IN', '05:30', '5:30', 'सुबह'],
  ['hi-IN', '19:00', '7:00', 'शाम'],
])('formats a time in %s for %s', async (localeTag, time, digits, period) => {
  const { t } = await createI18n(localeTag);
  expect(formatTime(time, t)).toEqual({ digits, period });
});

it.each(['en-IN', 'hi-IN'])(
  'writes an invite in %s that parses back to its code',
  async (localeTag) => {
    const { t } = await createI18n(localeTag);
    const message = t('invite.message', {
      name: 'Code SATSANGS',
      link: 'https://links.example.com/join/ABCD2345',
      code: 'ABCD-2345',
    });
    expect(parseInviteCode(message)).toBe('ABCD2345');
  },
);

it.each(['<b>=1+1</b>', '$t(common.back)', '{{name}}', '$&'])(
  'keeps the name %s as text',
  async (name) => {
    const { t } = await createI18n('en-IN');
    expect(t('common.you', { name })).toBe(`${name} (you)`);
  },
);
