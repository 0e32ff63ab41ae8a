import type { Activity } from '@banquette/core/social/schema';
import { doc, setDoc } from 'firebase/firestore';
import { adminDb, uniqueId } from './admin';
import { aBooking } from './bookings';
import { START } from './clock';
import type { Person } from './people';
import type { TestVenue } from './venues';

export function follow(follower: Person, followee: { uid: string }) {
  const data = { followerId: follower.uid, followeeId: followee.uid, createdAt: START };
  return setDoc(doc(follower.db, `follows/${follower.uid}_${followee.uid}`), data);
}

export async function addActivity(rows: (Pick<Activity, 'actorId' | 'venueId'> & Partial<Activity>)[]) {
  const batch = adminDb.batch();
  for (const row of rows) {
    const id = uniqueId('activity');
    batch.set(adminDb.doc(`activity/${id}`), {
      id,
      type: 'booked',
      city: 'chicago',
      createdAt: START,
      ...row,
    });
  }
  await batch.commit();
}

/** A review written by the host of a new booking, which is marked completed without living its night. */
export async function aReview(venue: TestVenue, stars: number, options: Parameters<typeof aBooking>[1] = {}) {
  const { id, host } = await aBooking(venue, options);
  await adminDb.doc(`reservations/${id}`).update({ status: 'completed', dueAt: null });
  const ref = doc(host.db, `reviews/${id}`);
  const review = {
    id,
    reservationId: id,
    venueId: venue.id,
    userId: host.uid,
    stars,
    text: 'Loud.',
    createdAt: START,
  };
  await setDoc(ref, review);
  return { ref, review, author: host };
}

/** Makes `size` profiles that the viewer follows, and returns their ids. */
export async function aCircle(viewer: Person, size: number, privacyOf = (_index: number) => 'public') {
  const batch = adminDb.batch();
  const ids = Array.from({ length: size }, (_, index) => {
    const id = uniqueId('friend');
    batch.set(adminDb.doc(`users/${id}`), {
      id,
      displayName: `Friend ${index}`,
      photoUrl: null,
      privacy: privacyOf(index),
    });
    batch.set(adminDb.doc(`follows/${viewer.uid}_${id}`), {
      followerId: viewer.uid,
      followeeId: id,
      createdAt: START,
    });
    return id;
  });
  await batch.commit();
  return ids;
}
