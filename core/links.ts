import { normalizeToAscii } from './text';

export const APP_SCHEME = 'sumiran';
/** The iOS bundle identifier and the Android package name. */
export const APP_ID = 'app.sumiran.counter';

/** First path segments of the link function's pages. */
export const LINK_PATHS = {
  signIn: 'sign-in',
  invite: 'join',
  privacy: 'privacy',
  deleteAccount: 'delete-account',
} as const;

/** The paths that open the app where it is installed. */
export const APP_LINK_PATHS = [LINK_PATHS.signIn, LINK_PATHS.invite];

/** 256 bits in lowercase hexadecimal. */
export const LINK_TOKEN_PATTERN = /^[0-9a-f]{64}$/;

const SIGN_IN_LINK_PATTERN = new RegExp(`/${LINK_PATHS.signIn}/([0-9a-f]{64})`);

/** `baseUrl` has no trailing slash. */
export function createInviteLink(baseUrl: string, inviteCode: string): string {
  return `${baseUrl}/${LINK_PATHS.invite}/${inviteCode}`;
}

/** Returns the token of the sign-in link in `text`, which a mail client may have line-wrapped. */
export function parseSignInToken(text: string): string | null {
  const compactText = normalizeToAscii(text).replace(/ /g, '').toLowerCase();
  return SIGN_IN_LINK_PATTERN.exec(compactText)?.[1] ?? null;
}
