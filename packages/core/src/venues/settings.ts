import type { z } from 'zod';
import { citySlugSchema } from '../auth/schema';
import { weeklyHoursSchema } from './hours';
import { venueSchema } from './schema';

const distinct = (items: string[]): string[] => [...new Set(items)];

/** All that a venue's admin decides. The server works out the rest. */
export const settingsSchema = venueSchema
  .pick({
    name: true,
    description: true,
    address: true,
    area: true,
    lat: true,
    lng: true,
    dressCode: true,
    minimumAge: true,
    contact: true,
    bookingWindowDays: true,
    cancelHours: true,
    servicePercent: true,
    taxPercent: true,
  })
  .extend({
    city: citySlugSchema,
    genres: venueSchema.shape.genres.overwrite(distinct),
    photos: venueSchema.shape.photos.overwrite(distinct),
    hours: weeklyHoursSchema,
  });
export type Settings = z.infer<typeof settingsSchema>;

export const newVenueSchema = settingsSchema
  .partial()
  .extend(settingsSchema.pick({ name: true, address: true, city: true, lat: true, lng: true }).shape);
export type NewVenue = z.infer<typeof newVenueSchema>;
