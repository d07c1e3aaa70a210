// The emulator answers every query, while production refuses one that lacks its composite index.
import { indexes } from '../../firestore.indexes.json';

const DECLARED_INDEXES = indexes.map(
  ({ collectionGroup, fields }) =>
    `${collectionGroup}(${fields.map(({ fieldPath }) => fieldPath)})`,
);

/** Returns the Firestore queries in a request from the browser. */
function parseQueries(request) {
  if (request.url().includes(':runAggregationQuery')) {
    return [JSON.parse(request.postData()).structuredAggregationQuery];
  }
  if (!request.url().includes('/Listen/')) {
    return [];
  }
  const messages = [...new URLSearchParams(request.postData() ?? '')].filter(([name]) =>
    name.endsWith('__data__'),
  );
  return messages.flatMap(([, message]) => JSON.parse(message).addTarget?.query ?? []);
}

function listRequiredIndexes({
  structuredQuery: { from, where, orderBy = [] },
  aggregations = [],
}) {
  const filters = (where?.compositeFilter?.filters ?? [where]).flatMap(
    (filter) => filter?.fieldFilter ?? [],
  );
  const equalities = filters.filter(({ op }) => op === 'EQUAL');
  const others = [
    ...filters.filter(({ op }) => op !== 'EQUAL'),
    ...orderBy,
    ...aggregations.flatMap(({ sum }) => sum ?? []),
  ];
  const fields = new Set([...equalities, ...others].map(({ field }) => field.fieldPath));
  fields.delete('__name__');
  // One field, or any number of equalities, is served by the automatic indexes.
  const isComposite = fields.size > Math.max(1, equalities.length);
  return isComposite ? [`${from[0].collectionId}(${[...fields]})`] : [];
}

export function findMissingIndexes(request) {
  return parseQueries(request)
    .flatMap(listRequiredIndexes)
    .filter((index) => !DECLARED_INDEXES.includes(index));
}
