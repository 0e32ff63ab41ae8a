import { expect, test } from 'vitest';
import { adminDb, aMember, aPerson, aVenue, outcomesOf, readDocs, type Person } from '../support';

const leaveTogether = (people: Person[]) =>
  outcomesOf(people.map((person) => person.call('deleteAccount', {})));

test('of two admins who delete their accounts at once, one stays', async () => {
  // Starts a worker for each, so that the admins' calls overlap.
  await leaveTogether(await Promise.all([aPerson(), aPerson()]));

  const venue = await aVenue();
  expect(await leaveTogether([venue.admin, await aMember(venue, 'admin')])).toEqual({
    ok: 1,
    'sole-admin': 1,
  });
  expect(await readDocs(adminDb.collection('roles').where('venueId', '==', venue.id))).toHaveLength(1);
});
