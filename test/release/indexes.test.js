// The emulator does not enforce indexes, so a missing one would fail only in production.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { PULSE_DATA, USER_DATA } from '@glowworm/backend/src/services/deletion/dataOwnership.js';
import { queries } from '@glowworm/frontend/src/services/queries.js';

const { indexes, fieldOverrides } = JSON.parse(await readFile('Backend/firestore.indexes.json'));

// A range filter counts as a sort field. Firestore serves equality alone from single-field indexes.
const BACKEND_QUERIES = [
  { collection: 'feelingDrops', equalityFields: ['tileId'], sortFields: ['userId'] },
  { collection: 'feelingDrops', equalityFields: ['tileId', 'feeling'] },
  { collection: 'feelingDrops', sortFields: ['createdAt'] },
  { collection: 'users', equalityFields: ['handle'], sortFields: ['createdAt'] },
  { collection: 'reports', equalityFields: ['targetType', 'targetId', 'state', 'reason'] },
  { collection: 'notifications', equalityFields: ['userId', 'replyAuthorId'] },
  { collection: 'signInChallenges', equalityFields: ['addressHash'] },
  { collection: 'rollCallShards', equalityFields: ['rollCallId'] },
  { collection: 'checkIns', sortFields: ['localDay'] },
  { collection: 'dailyCounts', sortFields: ['localDay'] },
  ...['signInChallenges', 'rateLimits', 'rollCallLeases'].map((collection) => ({
    collection,
    sortFields: ['expiresAt'],
  })),
  ...[...USER_DATA, ...PULSE_DATA].map(({ collection, field }) => ({
    collection,
    equalityFields: [field],
  })),
];

const APP_QUERIES = Object.values(queries).map((createQuery) => {
  const { filters = [], ...query } = createQuery({ now: 0 });
  const equalityFilters = filters.filter(([, operator]) => ['==', 'in'].includes(operator));
  return { ...query, equalityFields: equalityFilters.map(([field]) => field) };
});

const formatIndex = (collection, fields) => `${collection}(${fields.join(', ')})`;
const declaredIndexes = indexes.map(({ collectionGroup, fields }) =>
  formatIndex(
    collectionGroup,
    fields.map(({ fieldPath, order }) => `${fieldPath} ${order}`),
  ),
);

for (const query of [...APP_QUERIES, ...BACKEND_QUERIES]) {
  const { collection, equalityFields = [], sortFields = [], direction } = query;
  const fields = [...equalityFields, ...sortFields];

  if (sortFields.length > 0 && fields.length > 1) {
    const expectedIndex = formatIndex(collection, [
      ...equalityFields.map((field) => `${field} ASCENDING`),
      ...sortFields.map((field) => `${field} ${direction === 'desc' ? 'DESCENDING' : 'ASCENDING'}`),
    ]);
    test(`the index ${expectedIndex} is declared`, () =>
      assert.ok(declaredIndexes.includes(expectedIndex)));
  } else {
    test(`no field of ${formatIndex(collection, fields)} is exempt from indexing`, () => {
      const exemptions = fieldOverrides.filter(
        ({ collectionGroup, fieldPath }) =>
          collectionGroup === collection && fields.includes(fieldPath),
      );
      assert.deepEqual(exemptions, []);
    });
  }
}
