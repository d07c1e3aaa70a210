import {
  getDeityPath,
  getSankalpPath,
  getUserPath,
  tallySchema,
  totalsSchema,
  type DateRange,
  type DeityDocument,
  type LocalDate,
  type SankalpDocument,
  type Tally,
  type Totals,
} from '@core';
import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';

import { readSnapshot } from './readSnapshot';
import { callFunction, requestAsUser, type UserConnection } from './requests';
import { readTalliesInRange } from './tallyQueries';
import type { Change } from '../account/changes';
import type { Snapshot } from '../account/snapshot';

export interface AccountGateway {
  /** Returns the server's totals if `change` affects a tally. */
  sendChange(change: Change): Promise<Totals | null>;
  /** Returns null for a user without a profile. */
  fetchSnapshot(today: LocalDate, previous: Snapshot | null): Promise<Snapshot | null>;
  fetchTallies(range: DateRange): Promise<Tally[]>;
}

function writeChange(connection: UserConnection, change: Change): Promise<Totals | void> {
  const { firestore, userId } = connection;
  switch (change.kind) {
    case 'session':
      return callFunction(connection, 'syncSession', change.session);
    case 'manualRemoval':
      return callFunction(connection, 'removeManualSession', change.removal);
    case 'goal':
      return callFunction(connection, 'saveGoal', {
        ...change.datedGoal,
        requestId: change.requestId,
      });
    case 'displayName':
    case 'timezone':
      return callFunction(connection, 'updateProfile', { [change.kind]: change.value });
    case 'language':
    case 'deityId':
      return updateDoc(doc(firestore, getUserPath(userId)), { [change.kind]: change.value });
    case 'deity':
      return setDoc(doc(firestore, getDeityPath(change.deity.id)), {
        ...change.deity,
        ownerId: userId,
      } satisfies DeityDocument);
    case 'deityRemoval':
      return deleteDoc(doc(firestore, getDeityPath(change.deityId)));
    case 'sankalp':
      return setDoc(doc(firestore, getSankalpPath(change.sankalp.id)), {
        ...change.sankalp,
        ownerId: userId,
      } satisfies SankalpDocument);
    case 'sankalpRemoval':
      return deleteDoc(doc(firestore, getSankalpPath(change.sankalpId)));
  }
}

export function createAccountGateway(connection: UserConnection): AccountGateway {
  return {
    async sendChange(change) {
      const totals = await requestAsUser(connection, () => writeChange(connection, change));
      return totals ? totalsSchema.parse(totals) : null;
    },
    fetchSnapshot: (today, previous) =>
      requestAsUser(connection, () => readSnapshot(connection, today, previous)),
    async fetchTallies(range) {
      const documents = await requestAsUser(connection, () =>
        readTalliesInRange(connection, range),
      );
      return tallySchema.array().parse(documents);
    },
  };
}
