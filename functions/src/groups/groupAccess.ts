import { getGroupPath, type GroupDocument, type UserDocument } from '@core';
import type { DocumentReference, DocumentSnapshot, Precondition } from 'firebase-admin/firestore';

import type { ServerContext } from '../platform/context';
import { ReasonError } from '../platform/errors';
import { readActiveUser } from '../profile/activeUser';

export interface StoredGroup extends GroupDocument {
  id: string;
  reference: DocumentReference;
  /** Holds while the group document is as it was read. */
  precondition: Precondition;
}

export function parseGroupSnapshot(snapshot: DocumentSnapshot): StoredGroup {
  return {
    ...(snapshot.data() as GroupDocument),
    id: snapshot.id,
    reference: snapshot.ref,
    precondition: { lastUpdateTime: snapshot.updateTime },
  };
}

export async function findGroup(
  { firestore }: ServerContext,
  groupId: string,
): Promise<StoredGroup | null> {
  const snapshot = await firestore.doc(getGroupPath(groupId)).get();
  return snapshot.exists ? parseGroupSnapshot(snapshot) : null;
}

/** A missing group gets the same refusal, so that a caller cannot probe for group ids. */
export function requireAdmin(group: StoredGroup | null, userId: string): StoredGroup {
  if (group?.adminId !== userId) {
    throw new ReasonError('not-admin', `user ${userId} is not the admin of groupId`);
  }
  return group;
}

export async function readGroupAsAdmin(
  context: ServerContext,
  userId: string,
  groupId: string,
): Promise<StoredGroup> {
  await readActiveUser(context, userId);
  return requireAdmin(await findGroup(context, groupId), userId);
}

/** Returns `user`, the document of `userId`. Throws if it is missing or does not list `groupId`. */
export function requireMember(
  user: UserDocument | undefined,
  userId: string,
  groupId: string,
): UserDocument {
  if (!user?.groupIds.includes(groupId)) {
    throw new ReasonError('not-member', `user ${userId} is not a member of group ${groupId}`);
  }
  return user;
}
