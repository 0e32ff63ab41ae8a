import { PHOTO_SIZES, photoUrlOf, type PhotoKind, type PhotoSize } from '@banquette/core/photos/photo';
import { DAY } from '@banquette/core/shared/dates';
import { getFirestore, type CollectionReference, type DocumentReference } from 'firebase-admin/firestore';
import { collection } from '../kernel/collections';
import type { PhotoFiles } from './encode';

/** `photos/{id}`. The bytes are in documents of their own, so that nothing else has to read them. */
export interface Photo {
  id: string;
  kind: PhotoKind;
  /** Null once the uploader's account is gone. */
  ownerId: string | null;
  /** When the sweep next asks whether anything still shows it. */
  dueAt: number;
}

/** Time to finish the form that a new photo was picked for. */
const GRACE = DAY;

export const photoRecords = (): CollectionReference<Photo> => collection('photos');

export const photoFile = (id: string, size: PhotoSize): DocumentReference<{ bytes: Buffer }> =>
  collection<{ bytes: Buffer }>(`photos/${id}/files`).doc(size);

/** Returns the URL that documents hold. */
export async function storePhoto(
  photo: Omit<Photo, 'dueAt'>,
  files: PhotoFiles,
  now: number,
): Promise<string> {
  const batch = getFirestore().batch();
  batch.set(photoRecords().doc(photo.id), { ...photo, dueAt: now + GRACE });
  for (const size of PHOTO_SIZES) batch.set(photoFile(photo.id, size), { bytes: files[size] });
  await batch.commit();
  return photoUrlOf(photo.id);
}

export async function deletePhoto(id: string): Promise<void> {
  const batch = getFirestore().batch();
  batch.delete(photoRecords().doc(id));
  for (const size of PHOTO_SIZES) batch.delete(photoFile(id, size));
  await batch.commit();
}
