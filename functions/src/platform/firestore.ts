import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type Query,
  type SetOptions,
  type WriteBatch,
} from 'firebase-admin/firestore';
import pRetry from 'p-retry';

import type { ServerContext } from './context';
import { hasErrorCode } from './errors';

const DELETE_PAGE_SIZE = 400;

/** The write methods that a transaction and a batch share. */
export interface DocumentWriter {
  set(reference: DocumentReference, data: DocumentData, options: SetOptions): unknown;
  update(reference: DocumentReference, data: DocumentData): unknown;
}

/**
 * Commits the batch that `fillBatch` builds, and rebuilds it when a `lastUpdateTime` precondition
 * fails. Unlike a transaction it holds no read lock, so many requests on one group do not abort
 * each other or a member's sync.
 */
export function commitOptimistically<Result>(
  { firestore }: ServerContext,
  fillBatch: (batch: WriteBatch) => Promise<Result>,
): Promise<Result> {
  return pRetry(
    async () => {
      const batch = firestore.batch();
      const result = await fillBatch(batch);
      await batch.commit();
      return result;
    },
    {
      retries: 60,
      minTimeout: 25,
      maxTimeout: 800,
      randomize: true,
      shouldRetry: (error) =>
        hasErrorCode(
          error,
          GrpcStatus.FAILED_PRECONDITION,
          GrpcStatus.ABORTED,
          GrpcStatus.ALREADY_EXISTS,
          GrpcStatus.NOT_FOUND,
        ),
    },
  );
}

/** Deletes every result of `query`, one page per commit. */
export async function deleteQueryResults(query: Query): Promise<void> {
  let pageSize = DELETE_PAGE_SIZE;
  while (pageSize === DELETE_PAGE_SIZE) {
    const page = await query.select().limit(DELETE_PAGE_SIZE).get();
    const batch = query.firestore.batch();
    page.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
    pageSize = page.size;
  }
}
