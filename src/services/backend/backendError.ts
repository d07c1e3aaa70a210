import { ERROR_REASONS, type ErrorReason } from '@core';
import { z } from 'zod';

export type FailureReason =
  | ErrorReason
  /** No usable answer. The request may have been applied. */
  | 'unreachable'
  /** The server judged the request invalid or forbidden, and applied nothing. */
  | 'refused'
  /** Firebase Auth no longer holds the user that the request is for. */
  | 'signed-out';

export class BackendError extends Error {
  readonly reason: FailureReason;

  constructor(reason: FailureReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

const REFUSAL_CODES = ['functions/invalid-argument', 'invalid-argument', 'permission-denied'];

const reasonErrorSchema = z.object({ details: z.object({ reason: z.enum(ERROR_REASONS) }) });
const refusalErrorSchema = z.object({ code: z.enum(REFUSAL_CODES) });

/** An offline callable fails as `internal` and a failed token refresh as `unauthenticated`. */
export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof BackendError) {
    return error.reason;
  }
  if (refusalErrorSchema.safeParse(error).success) {
    return 'refused';
  }
  return reasonErrorSchema.safeParse(error).data?.details.reason ?? 'unreachable';
}
