import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { MAX_CODE_UNITS_PER_GRAPHEME } from './limits';

/** Zero-width spaces, soft hyphens and bidirectional controls, which chat apps add to copied text. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const WHITESPACE_AND_CONTROLS = /[\s\p{Cc}]+/gu;
/** Joiners shape Devanagari conjuncts and emoji, so they are kept, but they are not content. */
const CONTENT_CHARACTER = /[^\u200C\s\u200D]/;
const DEVANAGARI_DIGITS = '०१२३४५६७८९';

/** Plain digits, or digits grouped in thousands (125,000) or in lakhs (1,25,000). */
const INTEGER_PATTERN = /^(\d+|\d{1,3}(,\d{3})+|\d{1,2}(,\d{2})+,\d{3})$/;
const GROUP_SEPARATORS = / ?[,'’_] ?| /g;

/** Returns `text` as one trimmed NFC line with single spaces. */
export function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(WHITESPACE_AND_CONTROLS, ' ')
    .trim()
    .normalize('NFC');
}

/** Applies `normalizeText`, and converts Devanagari digits and full-width forms to ASCII. */
export function normalizeToAscii(text: string): string {
  return normalizeText(text)
    .normalize('NFKC')
    .replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)));
}

/** Returns null for anything ambiguous, such as `1.5`, `1.008` or `1,5`. */
export function parseNonNegativeInteger(text: string): number | null {
  const groupedDigits = normalizeToAscii(text).replace(GROUP_SEPARATORS, ',');
  if (!INTEGER_PATTERN.test(groupedDigits)) {
    return null;
  }
  const value = Number(groupedDigits.replace(/,/g, ''));
  return Number.isSafeInteger(value) ? value : null;
}

/** Returns the first `graphemeCount` user-perceived characters of `text`. */
export function takeGraphemes(text: string, graphemeCount: number): string {
  return [...splitGraphemes(text)].slice(0, graphemeCount).join('');
}

/** Returns the whole words within `graphemeCount` graphemes, or that much of a longer first word. */
export function takeOpeningWords(text: string, graphemeCount: number): string {
  const opening = takeGraphemes(text, graphemeCount);
  const wordEndIndex = `${text} `.lastIndexOf(' ', opening.length);
  return wordEndIndex > 0 ? text.slice(0, wordEndIndex) : opening;
}

/** Returns the number of user-perceived characters that `text` has once it is normalized. */
export function getTextLength(text: string): number {
  return countGraphemes(normalizeText(text));
}

/**
 * Returns a schema for normalized text of 1 to `maxLength` graphemes. Its issue messages,
 * `text-empty` and `text-too-long`, are codes that forms translate.
 */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .regex(CONTENT_CHARACTER, 'text-empty')
    .refine(
      (text) =>
        text.length <= maxLength * MAX_CODE_UNITS_PER_GRAPHEME && countGraphemes(text) <= maxLength,
      'text-too-long',
    );
}

/** Returns a schema that parses typed text to an integer from 1 to `max`. */
export function createIntegerInputSchema(max: number): z.ZodType<number, string> {
  return z.string().transform(parseNonNegativeInteger).pipe(z.int().min(1).max(max));
}
