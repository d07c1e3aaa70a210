import { hash } from 'node:crypto';

import { COLLECTIONS, HOUR_MS } from '@core';
import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';

import type { ServerContext } from './context';
import { ReasonError } from './errors';

const HOURLY_LIMITS = {
  mailsPerAddress: 5,
  // A whole congregation, or many customers of one mobile carrier, can share an IP address.
  mailsPerIpAddress: 300,
  failedInviteLookups: 20,
} as const;

type RateLimitName = keyof typeof HOURLY_LIMITS;

interface RateLimitWindow {
  count: number;
  expiresAt: Timestamp;
}

export function getRateLimitPath(name: RateLimitName, subject: string): string {
  return `${COLLECTIONS.rateLimits}/${name}_${hash('sha256', subject)}`;
}

/** Returns the current window in `snapshot`. Throws `rate-limited` if the window is used up. */
function requireOpenWindow(
  snapshot: DocumentSnapshot,
  name: RateLimitName,
  now: number,
): RateLimitWindow {
  const window = snapshot.data() as RateLimitWindow | undefined;
  if (!window || window.expiresAt.toMillis() <= now) {
    return { count: 0, expiresAt: Timestamp.fromMillis(now + HOUR_MS) };
  }
  if (window.count >= HOURLY_LIMITS[name]) {
    throw new ReasonError('rate-limited', `${name} is limited to ${HOURLY_LIMITS[name]} per hour`);
  }
  return window;
}

export async function checkRateLimit(
  { firestore, clock }: ServerContext,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  const snapshot = await firestore.doc(getRateLimitPath(name, subject)).get();
  requireOpenWindow(snapshot, name, clock.getNow());
}

export async function consumeRateLimit(
  { firestore, clock }: ServerContext,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.doc(getRateLimitPath(name, subject)));
    const window = requireOpenWindow(snapshot, name, clock.getNow());
    transaction.set(snapshot.ref, { ...window, count: window.count + 1 });
  });
}
