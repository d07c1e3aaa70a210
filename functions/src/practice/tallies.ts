import { createEmptyTally, getTallyPath, type LocalDate, type TallyDocument } from '@core';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../platform/context';
import type { DocumentWriter } from '../platform/firestore';

export type StoredTally = Omit<TallyDocument, 'updatedAt'>;

/** Returns an empty tally for a `date` that has no document. */
export async function readTally(
  { firestore }: ServerContext,
  userId: string,
  date: LocalDate,
  transaction?: Transaction,
): Promise<StoredTally> {
  const reference = firestore.doc(getTallyPath(userId, date));
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  const tally = snapshot.data() as TallyDocument | undefined;
  return (
    tally ?? { ...createEmptyTally(date), userId, manualEntries: [], creditedCountByGroupId: {} }
  );
}

export function writeTally(
  { firestore }: ServerContext,
  writer: DocumentWriter,
  tally: StoredTally,
): void {
  writer.set(
    firestore.doc(getTallyPath(tally.userId, tally.date)),
    { ...tally, updatedAt: FieldValue.serverTimestamp() },
    { merge: false },
  );
}
