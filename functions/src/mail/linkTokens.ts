import { hash, randomBytes } from 'node:crypto';

import { COLLECTIONS, LINK_LIFETIME_MINUTES, MINUTE_MS } from '@core';
import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';

import type { ServerContext } from '../platform/context';
import { ReasonError } from '../platform/errors';

export type LinkPurpose = 'signIn' | 'deleteAccount';

interface LinkTokenDocument {
  purpose: LinkPurpose;
  email: string;
  expiresAt: Timestamp;
}

const TOKEN_BYTE_COUNT = 32;

/** Only the hash is stored, so a copy of the database contains no usable link. */
export function getLinkTokenPath(token: string): string {
  return `${COLLECTIONS.linkTokens}/${hash('sha256', token)}`;
}

export async function createLinkToken(
  { firestore, clock }: ServerContext,
  purpose: LinkPurpose,
  email: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  const expiresAt = Timestamp.fromMillis(clock.getNow() + LINK_LIFETIME_MINUTES * MINUTE_MS);
  const document: LinkTokenDocument = { purpose, email, expiresAt };
  await firestore.doc(getLinkTokenPath(token)).create(document);
  return token;
}

/** Returns the address that the token in `snapshot` was sent to, or throws `link-expired`. */
export function requireTokenEmail(
  snapshot: DocumentSnapshot,
  purpose: LinkPurpose,
  now: number,
): string {
  const document = snapshot.data() as LinkTokenDocument | undefined;
  if (document?.purpose !== purpose || document.expiresAt.toMillis() <= now) {
    throw new ReasonError('link-expired', 'token is unknown, used or expired');
  }
  return document.email;
}
