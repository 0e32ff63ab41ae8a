import * as z from 'zod';
import { citySlugSchema } from '../auth/schema';
import { idSchema, instantSchema, photoUrlSchema, requiredText } from '../contract/fields';

export const displayNameSchema = requiredText(60, 'Enter your name.');

/** `users/{uid}`: what any signed-in person may see. */
export const userSchema = z.object({
  id: idSchema,
  displayName: displayNameSchema,
  photoUrl: photoUrlSchema.nullable(),
  homeCity: z.string(),
  privacy: z.enum(['public', 'private']),
  searchTokens: z.array(z.string()),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

/** The fields that their owner writes. */
export type ProfileChanges = Partial<Pick<User, 'displayName' | 'photoUrl' | 'homeCity' | 'privacy'>>;

export const nameAndCitySchema = z.object({ displayName: displayNameSchema, homeCity: citySlugSchema });

/** `users/{uid}/private/account` */
export const accountSchema = z.object({
  email: z.string().nullable(),
  phone: z.string().nullable(),
  isPlatformAdmin: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;
