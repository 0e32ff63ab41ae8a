import { z } from 'zod';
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

/** `venues/{id}` */
export const venueSchema = z.object({
  id: venueIdSchema,
  name: requiredText(60, 'Enter the name of the venue.'),
  description: text(2000),
  address: requiredText(200, 'Enter the address.'),
  area: text(60),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  /** A slug of the bundled city list, which also gives the time zone and the currency. */
  city: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  genres: z.array(requiredText(30, 'Enter a genre.')).max(8, 'Choose at most 8 genres.'),
  photos: z.array(photoUrlSchema).max(10, 'Use at most 10 photos.'),
  /** `day` is 0 for Sunday. */
  hours: z.array(openingSchema.extend({ day: z.int().min(0).max(6) })).max(7),
  /** By date. Null hours close the venue that night. */
  specialNights: z.record(z.string(), z.object({ name: text(60), hours: openingSchema.nullable() })),
  dressCode: text(200),
  minimumAge: z.int().min(0).max(99),
  contact: text(120),
  status: z.enum(['draft', 'pending', 'published', 'suspended', 'closed']),
  /** Why a platform admin sent it back or suspended it. */
  statusReason: z.string().nullable(),
  bookingWindowDays: z.int().min(0).max(365),
  cancelHours: z.int().min(0).max(720),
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
