import * as z from 'zod';
import { emailSchema } from '../auth/email';
import type { Calls, Reasons } from '../contract/define';
import { idSchema, nothing, venueIdSchema } from '../contract/fields';
import { userSchema } from '../people/schema';
import { invitationSchema, roleSchema, venueRoleSchema } from './schema';

/** Members and open invitations together. */
export const MAX_TEAM = 300;

const aVenue = z.object({ venueId: venueIdSchema });

export const inviteSchema = z.object({ email: emailSchema, role: roleSchema });

const memberSchema = venueRoleSchema
  .pick({ userId: true, role: true })
  .extend(userSchema.pick({ displayName: true, photoUrl: true }).shape);
export type Member = z.infer<typeof memberSchema>;

/** The same whether or not the address has an account. */
const inviteeSchema = invitationSchema.pick({ email: true, role: true, createdAt: true });
export type Invitee = z.infer<typeof inviteeSchema>;

export const staffCalls = {
  listStaff: {
    access: 'staff',
    input: aVenue,
    output: z.object({ members: z.array(memberSchema), invited: z.array(inviteeSchema) }),
  },
  /** For an address that is already invited or on the team, it sets the role. */
  inviteStaff: { access: 'staff', input: aVenue.extend(inviteSchema.shape), output: nothing },
  withdrawInvitation: { access: 'staff', input: aVenue.extend({ email: emailSchema }), output: nothing },
  changeRole: {
    access: 'staff',
    input: aVenue.extend({ userId: idSchema, role: roleSchema }),
    output: nothing,
  },
  revokeStaff: { access: 'staff', input: aVenue.extend({ userId: idSchema }), output: nothing },
  /** Sent when someone first opens Operations: the Staff list then shows them in place of their invitation. */
  acceptRole: { access: 'tonight', input: aVenue, output: nothing },
} satisfies Calls;

export const staffReasons = {
  'last-admin': 'A venue needs at least one admin. Make someone else an admin first.',
  'team-full': `A team has at most ${MAX_TEAM} people, invitations included.`,
} satisfies Reasons;
