import * as z from 'zod';
import {
  centsSchema,
  instantSchema,
  photoUrlSchema,
  requiredText,
  text,
  timeSchema,
  venueIdSchema,
} from '../contract/fields';
import { landmarkSchema } from '../floorplan/schema';

export const openingSchema = z.object({ open: timeSchema, close: timeSchema });

const percentSchema = z
  .number('Enter a rate.')
  .min(0, 'A rate cannot be negative.')
  .max(100, 'Use at most 100%.');

function wholeUpTo(max: number, unit: string): z.ZodInt {
  const message = `Enter a whole number from 0 to ${max} ${unit}.`;
  return z.int(message).min(0, message).max(max, message);
}

function degrees(max: number, name: string): z.ZodNumber {
  const message = `A ${name} is between -${max} and ${max}.`;
  return z.number(message).min(-max, message).max(max, message);
}

export const MAX_PHOTOS = 10;

/** `venues/{id}` */
export const venueSchema = z.object({
  id: venueIdSchema,
  name: requiredText(60, 'Enter the name of the venue.'),
  description: text(2000),
  address: requiredText(200, 'Enter the address.'),
  area: text(60),
  lat: degrees(90, 'latitude'),
  lng: degrees(180, 'longitude'),
  /** A slug of the bundled city list, which also gives the time zone and the currency. */
  city: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  genres: z.array(requiredText(30, 'Enter a genre.')).max(8, 'Choose at most 8 genres.'),
  photos: z.array(photoUrlSchema).max(MAX_PHOTOS, `Use at most ${MAX_PHOTOS} photos.`),
  /** `day` is 0 for Sunday. */
  hours: z.array(openingSchema.extend({ day: z.int().min(0).max(6) })).max(7),
  /** By date. Null hours close the venue that night. */
  specialNights: z.record(z.string(), z.object({ name: text(60), hours: openingSchema.nullable() })),
  dressCode: text(200),
  minimumAge: wholeUpTo(99, 'years'),
  contact: text(120),
  status: z.enum(['draft', 'pending', 'published', 'suspended', 'closed']),
  /** Why it was sent back, suspended or closed. */
  statusReason: z.string().nullable(),
  bookingWindowDays: wholeUpTo(365, 'days'),
  cancelHours: wholeUpTo(720, 'hours'),
  servicePercent: percentSchema,
  taxPercent: percentSchema,
  ratingAvg: z.number(),
  ratingCount: z.int(),
  /** How many reviews gave one to five stars. */
  ratingSpread: z.array(z.int()).length(5),
  landmarks: z.array(landmarkSchema),
  /** Rises with every save of the floorplan, so that a stale save can be refused. */
  floorplanVersion: z.int(),
  tableCount: z.int(),
  lowestMinimumCents: centsSchema.nullable(),
  /** In the order of the menu. */
  menuCategories: z.array(z.string()),
  geohash: z.string(),
  searchTokens: z.array(z.string()),
  createdAt: instantSchema,
});
export type Venue = z.infer<typeof venueSchema>;

/** Kept on bookings, events and tickets, which must open when the venue is hidden or the phone offline. */
export const venueCardSchema = z.object({
  name: z.string(),
  address: z.string(),
  city: z.string(),
  timeZone: z.string(),
  photoUrl: photoUrlSchema.nullable(),
});
export type VenueCard = z.infer<typeof venueCardSchema>;

export function cardOf({ name, address, city, timeZone, photos }: Venue): VenueCard {
  return { name, address, city, timeZone, photoUrl: photos[0] ?? null };
}
