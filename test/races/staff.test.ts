import { expect, it } from 'vitest';
import { adminDb, aMember, aPerson, aVenue, outcomesOf, readDocs } from '../support';

it('leaves one of two admins who remove each other at once', async () => {
  const races = Array.from({ length: 4 }, async () => {
    const { id: venueId, admin: one } = await aVenue();
    const other = await aMember({ id: venueId }, 'admin');
    const outcomes = await outcomesOf([
      one.call('revokeStaff', { venueId, userId: other.uid }),
      other.call('revokeStaff', { venueId, userId: one.uid }),
    ]);

    expect(outcomes.ok).toBe(1);
    expect(await readDocs(adminDb.collection('roles').where('venueId', '==', venueId))).toMatchObject([
      { role: 'admin' },
    ]);
  });
  await Promise.all(races);
});

it('makes one venue of a request that is sent several times at once', async () => {
  const owner = await aPerson();
  const venue = {
    name: 'Quince',
    address: '1 Elm Street',
    city: 'chicago',
    lat: 41.9,
    lng: -87.6,
    requestId: 'once',
  };
  const answers = await Promise.all(Array.from({ length: 4 }, () => owner.call('createVenue', venue)));

  expect(new Set(answers.map(({ venueId }) => venueId)).size).toBe(1);
  expect(await readDocs(adminDb.collection(`venues/${answers[0]?.venueId}/audit`))).toHaveLength(1);
});
