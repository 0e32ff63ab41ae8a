import * as z from 'zod';
import { idSchema, instantSchema, venueIdSchema } from '../contract/fields';
import { ROLES } from './roles';

export const roleSchema = z.enum(ROLES, 'Choose a role.');

/** `roles/{venueId}_{userId}` */
export const venueRoleSchema = z.object({
  venueId: venueIdSchema,
  userId: idSchema,
  role: roleSchema,
  /** Set until the holder first uses the role. Meanwhile the Staff list shows only the invitation. */
  invitationId: idSchema.nullable(),
  createdAt: instantSchema,
});
export type VenueRole = z.infer<typeof venueRoleSchema>;

/** `staffInvitations/{id}`. No client reads it, since `userId` tells whether the address has an account. */
export const invitationSchema = z.object({
  id: idSchema,
  venueId: venueIdSchema,
  email: z.string(),
  role: roleSchema,
  userId: idSchema.nullable(),
  createdAt: instantSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;
