import { z } from 'zod';
import { idSchema, instantSchema, venueIdSchema } from '../contract/fields';
import { ROLES } from './roles';

/** `roles/{venueId}_{userId}` */
export const venueRoleSchema = z.object({
  venueId: venueIdSchema,
  userId: idSchema,
  role: z.enum(ROLES),
  createdAt: instantSchema,
});
export type VenueRole = z.infer<typeof venueRoleSchema>;
