import { COLLECTIONS } from '@core';

import { LOOPBACK_HOST, PORTS } from '../../dev/addresses';

export async function clearDatabase({ auth }) {
  const { projectId } = auth.app.options;
  const path = `emulator/v1/projects/${projectId}/databases/(default)/documents`;
  await fetch(`http://${LOOPBACK_HOST}:${PORTS.firestore}/${path}`, { method: 'DELETE' });
}

/** Returns the path and data of every document, as one string. */
export async function dumpDatabase({ firestore }) {
  const queries = [
    ...(await firestore.listCollections()),
    firestore.collectionGroup(COLLECTIONS.members),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  return snapshots
    .flatMap(({ docs }) =>
      docs.map((snapshot) => `${snapshot.ref.path} ${JSON.stringify(snapshot.data())}`),
    )
    .join('\n');
}
