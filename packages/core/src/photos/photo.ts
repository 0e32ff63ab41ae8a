import { HOUR } from '../shared/dates';

/** A `portrait` is a person's own photo. A `picture` is a venue's photo or an event's flyer. */
export const PHOTO_KINDS = ['picture', 'portrait'] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];

export const PHOTO_SIZES = ['full', 'thumb'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** The longest side of what is stored, in pixels. */
export const PHOTO_EDGES: Record<PhotoKind, Record<PhotoSize, number>> = {
  picture: { full: 1600, thumb: 720 },
  portrait: { full: 640, thumb: 192 },
};

export const MEGA = 1_000_000;
/** The largest file that the app will open and shrink. */
export const MAX_FILE_BYTES = 25 * MEGA;
/** The largest image that the server accepts. What the app has shrunk is well under it. */
export const MAX_UPLOAD_BYTES = 4 * MEGA;
export const MAX_UPLOAD_PIXELS = 25 * MEGA;
/** Leaves room inside Firestore's 1 MiB for a document. */
export const MAX_STORED_BYTES = 700_000;
export const UPLOAD_RATE = { max: 120, perMs: HOUR };

export function photoUrlOf(photoId: string): string {
  return `photo/${photoId}`;
}

export function photoUri(functionsUrl: string, photoUrl: string, size: PhotoSize): string {
  return `${functionsUrl}/${photoUrl}${size === 'thumb' ? '?size=thumb' : ''}`;
}
