import * as z from 'zod';
import { CITIES, DEFAULT_CITY } from '../shared/cities';
import { nameAndCitySchema } from './schema';

export const MINIMUM_AGE = 18;

export const signUpSchema = nameAndCitySchema.extend({
  agreed: z.boolean().refine(Boolean, 'Tick the box to create your account.'),
});
export type SignUp = z.infer<typeof signUpSchema>;

/** The city that a device's time zone is named after, else any city in that zone. */
export function likelyCity(timeZone: string | null): string {
  const inZone = CITIES.filter((city) => city.timeZone === timeZone);
  const named = inZone.find((city) =>
    city.timeZone.toLowerCase().replace(/_/g, '-').endsWith(`/${city.slug}`),
  );
  return (named ?? inZone[0])?.slug ?? DEFAULT_CITY;
}
