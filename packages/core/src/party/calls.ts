import * as z from 'zod';
import { partySizeSchema } from '../booking/calls';
import type { Calls, Reasons } from '../contract/define';
import { idSchema, instantSchema, nothing, timeSchema } from '../contract/fields';
import { INVITE_STATES } from './invite';
import { invitePreviewSchema } from './schema';

const byReservation = z.object({ reservationId: idSchema });
const byGuest = byReservation.extend({ userId: idSchema });
/** Any text passes, so that a mistyped link is told apart as `invite-unknown`. */
const byLink = z.object({ inviteToken: z.string().max(200, 'That is not an invite link.') });

export const partyCalls = {
  /** Asking again gives the same link, until it is revoked. */
  createInvite: { access: 'signed-in', input: byReservation, output: byLink },
  revokeInvite: { access: 'signed-in', input: byReservation, output: nothing },
  /** Invites someone whom the host follows. */
  inviteGuest: { access: 'signed-in', input: byGuest, output: nothing },
  getInvite: {
    access: 'anyone',
    input: byLink,
    output: z.object({ state: z.enum(INVITE_STATES), booking: invitePreviewSchema.nullable() }),
  },
  answerInvite: {
    access: 'signed-in',
    input: byLink.extend({ rsvp: z.enum(['joined', 'declined']) }),
    output: byReservation,
  },
  /** The host removes a friend, or a friend names themselves to leave. */
  removeGuest: { access: 'signed-in', input: byGuest, output: nothing },
  changeBooking: {
    access: 'signed-in',
    input: byReservation.extend({
      partySize: partySizeSchema.optional(),
      arriveTime: timeSchema.optional(),
      /** Whether friends are asked for a share of the deposit. */
      chipIn: z.boolean().optional(),
    }),
    output: nothing,
  },
  reportLate: {
    access: 'signed-in',
    input: byReservation.extend({ arriveTime: timeSchema }),
    output: nothing,
  },
  answerLate: {
    access: 'tonight',
    /** `arriveAt` is the time that staff saw, so that they never accept one sent since. */
    input: byReservation.extend({ arriveAt: instantSchema, accept: z.boolean() }),
    output: nothing,
  },
} satisfies Calls;

export const partyReasons = {
  'invite-unknown': 'This invite link is not right. Check that all of it was copied.',
  'invite-revoked': 'The host has turned this link off. Ask them for a new one.',
  'invite-cancelled': 'This booking was cancelled.',
  'invite-past': 'This night has passed.',
  'table-full': 'This table is full.',
  'guest-removed': 'The host took you off the guest list.',
  'host-cannot-leave': 'You are the host. To give the table up, cancel the booking.',
  'guest-has-paid': 'A friend who has paid their share cannot be removed.',
  'not-following': 'You can invite only people you follow. Send anyone else the link.',
  'party-too-small': 'More people than that have already joined or come in.',
  'night-has-opened': 'The night has opened. Tell the venue that you are running late instead.',
  'nothing-to-share': 'There is no deposit to share.',
  'deposit-covered': 'The host has been paid back already, so there is nothing for you to pay.',
  'share-already-paid': 'A friend has already paid a share, so chipping in stays on.',
  'late-request-changed': 'That request has changed or has been answered. Look at the booking again.',
} satisfies Reasons;
