import { LINK_PATHS } from './links';
import { normalizeToAscii } from './text';

export const INVITE_CODE_LENGTH = 8;
/** Omits 0, O, 1, I and L, which are easy to confuse. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const SEPARATORS = /[ \-‐‑–—_.,*"'“”]/g;
const BARE_CODE_PATTERN = /^[A-Z0-9]{8}$/;
const LINK_PATTERN = new RegExp(`/${LINK_PATHS.invite}/([A-Z0-9]{8})\\b`, 'i');
const HALF_CODE = `[${INVITE_CODE_ALPHABET}]{4}`;
const LABELLED_CODE_PATTERN = new RegExp(
  `(?:CODE|कोड)(?: IS| है| लिखें)?\\W*(${HALF_CODE}[ -]?${HALF_CODE})\\b`,
);

/** Returns the code of the invite link in `text`, or null if `text` has no invite link. */
export function parseInviteLink(text: string): string | null {
  return LINK_PATTERN.exec(text)?.[1]?.toUpperCase() ?? null;
}

/** Returns the code in a typed code, an invite link or a whole invite message. */
export function parseInviteCode(text: string): string | null {
  const normalizedText = normalizeToAscii(text).toUpperCase();
  const candidate =
    parseInviteLink(normalizedText) ??
    LABELLED_CODE_PATTERN.exec(normalizedText)?.[1] ??
    normalizedText;
  const code = candidate.replace(SEPARATORS, '');
  return BARE_CODE_PATTERN.test(code) ? code : null;
}

/** Returns `inviteCode` in two halves for reading aloud: `ABCD-2345`. */
export function formatInviteCode(inviteCode: string): string {
  return `${inviteCode.slice(0, 4)}-${inviteCode.slice(4)}`;
}

/** Returns the code in `text`, or else the letters and digits typed so far. */
export function parsePartialInviteCode(text: string): string {
  const typedCharacters = normalizeToAscii(text)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
  return parseInviteCode(text) ?? typedCharacters.slice(0, INVITE_CODE_LENGTH);
}
