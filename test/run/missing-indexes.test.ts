import { expect, test } from 'vitest';
import { missingIndexes } from './missing-indexes';

const up = (fieldPath: string) => ({ fieldPath, order: 'ASCENDING' });
const down = (fieldPath: string) => ({ fieldPath, order: 'DESCENDING' });
const venues = (...fields: ReturnType<typeof up>[]) => ({
  collectionGroup: 'venues',
  queryScope: 'COLLECTION',
  fields,
});
const nothing = { indexes: [], fieldOverrides: [] };

test('a missing index is given as it would be declared, and declaring it is enough', () => {
  const used = [venues(up('city'), down('name'), down('__name__'))];
  const missing = missingIndexes(used, nothing);
  expect(missing.indexes).toEqual([venues(up('city'), down('name'))]);
  expect(missingIndexes(used, missing)).toEqual(nothing);
});

test('an index in another direction does not count', () => {
  const declared = { ...nothing, indexes: [venues(up('city'), up('name'))] };
  const used = [
    venues(up('city'), down('name'), down('__name__')),
    venues(up('city'), up('name'), down('__name__')),
  ];
  expect(missingIndexes(used, declared).indexes).toHaveLength(2);
});

test('one field across a collection group needs an override', () => {
  const used = [
    { collectionGroup: 'guests', queryScope: 'COLLECTION_GROUP', fields: [up('userId'), up('__name__')] },
  ];
  const missing = missingIndexes(used, nothing);
  expect(missing).toMatchObject({
    indexes: [],
    fieldOverrides: [{ collectionGroup: 'guests', fieldPath: 'userId' }],
  });
  expect(missingIndexes(used, missing)).toEqual(nothing);
});
