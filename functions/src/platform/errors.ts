import type { ErrorReason } from '@core';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

const CODE_BY_REASON: Record<ErrorReason, FunctionsErrorCode> = {
  'rate-limited': 'resource-exhausted',
  'link-expired': 'failed-precondition',
  'account-deleted': 'failed-precondition',
  'invite-not-found': 'not-found',
  'group-full': 'resource-exhausted',
  'group-limit-reached': 'resource-exhausted',
  'not-admin': 'permission-denied',
  'not-member': 'permission-denied',
  'already-nudged': 'already-exists',
};

/** A refusal that the app maps to translated text through `details.reason`. */
export class ReasonError extends HttpsError {
  readonly reason: ErrorReason;

  constructor(reason: ErrorReason, message: string) {
    super(CODE_BY_REASON[reason], message, { reason });
    this.reason = reason;
  }
}

/** Returns whether `error` is an Admin SDK error with one of `codes`. */
export function hasErrorCode(error: unknown, ...codes: unknown[]): boolean {
  return (
    typeof error === 'object' && error !== null && 'code' in error && codes.includes(error.code)
  );
}
