import { photoUrlOf } from '@banquette/core/photos/photo';
import { DAY } from '@banquette/core/shared/dates';
import { events, reservations, tickets, users, venues } from '../kernel/collections';
import type { Facts } from '../kernel/facts';
import type { SweepStep } from '../kernel/feature';
import { due, forEachDoc } from '../kernel/pages';
import { deletePhoto, photoRecords } from './store';

const BETWEEN_CHECKS = 7 * DAY;

async function isShown(photoId: string): Promise<boolean> {
  const url = photoUrlOf(photoId);
  const places = [
    venues().where('photos', 'array-contains', url),
    users().where('photoUrl', '==', url),
    events().where('flyerUrl', '==', url),
    // Bookings and tickets keep the picture that they were made with.
    reservations().where('venue.photoUrl', '==', url),
    tickets().where('venue.photoUrl', '==', url),
    tickets().where('event.flyerUrl', '==', url),
  ];
  for (const place of places) {
    if (!(await place.select().limit(1).get()).empty) return true;
  }
  return false;
}

export const removeUnusedPhotos: SweepStep = (_, now) =>
  forEachDoc(due(photoRecords(), now), async ({ id, ref }) =>
    (await isShown(id)) ? ref.update({ dueAt: now + BETWEEN_CHECKS }) : deletePhoto(id),
  );

/** A picture that a venue still shows stays, without its uploader. All else of theirs goes at once. */
export function removePhotosOf({ userId }: Facts['accountDeleted']): Promise<void> {
  return forEachDoc(photoRecords().where('ownerId', '==', userId), async (photo) =>
    photo.data().kind === 'picture' && (await isShown(photo.id))
      ? photo.ref.update({ ownerId: null })
      : deletePhoto(photo.id),
  );
}
