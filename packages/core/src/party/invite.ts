import type { Reservation } from '../booking/schema';
import { statusAt } from '../booking/states';
import { invitePreviewSchema, type Guest, type Invite, type InvitePreview } from './schema';
import { shareAsked } from './shares';

export const INVITE_STATES = [
  'open',
  'declined',
  'going',
  'full',
  'cancelled',
  'past',
  'revoked',
  'removed',
] as const;
export type InviteState = (typeof INVITE_STATES)[number];

type InviteRefusal = 'table-full' | 'invite-cancelled' | 'invite-past' | 'invite-revoked' | 'guest-removed';

/** Why a link in each state cannot be joined. */
export const INVITE_REFUSALS: Partial<Record<InviteState, InviteRefusal>> = {
  full: 'table-full',
  cancelled: 'invite-cancelled',
  past: 'invite-past',
  revoked: 'invite-revoked',
  removed: 'guest-removed',
};

const LINKS_REMEMBERED = 20;

export const NO_INVITE: Invite = { token: null, tokens: [], removedIds: [] };

/** The invite with a working link: the one that it has, else the fresh one. */
export function withLink(invite: Invite, fresh: string): Invite & { token: string } {
  if (invite.token) return { ...invite, token: invite.token };
  return { ...invite, token: fresh, tokens: [...invite.tokens, fresh].slice(-LINKS_REMEMBERED) };
}

/** Chat apps leave a full stop or a bracket on the end of a link. A token has only letters and digits. */
export function cleanToken(pasted: string): string {
  return pasted.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Friends can join and leave from confirmation until the night ends. */
export function isPartyOpen(reservation: Reservation, now: number): boolean {
  return ['confirmed', 'checked_in'].includes(statusAt(reservation, now)) && now < reservation.closesAt;
}

export function friendIdsOf({ partyIds, hostId }: Reservation): string[] {
  return partyIds.filter((id) => id !== hostId);
}

interface LinkHolder {
  token: string;
  userId: string | null;
  rsvp: Guest['rsvp'] | null;
}

/** What a link means for the person who holds it. */
export function inviteState(
  reservation: Reservation,
  invite: Invite,
  { token, userId, rsvp }: LinkHolder,
  now: number,
): InviteState {
  const going = userId !== null && reservation.partyIds.includes(userId);
  if (userId !== null && invite.removedIds.includes(userId)) return 'removed';
  // Turning the link off shuts out strangers, not the people whom the host invited by name.
  if (token !== invite.token && !going && rsvp !== 'invited') return 'revoked';
  if (reservation.status === 'cancelled') return 'cancelled';
  if (!isPartyOpen(reservation, now)) return 'past';
  if (going) return 'going';
  if (reservation.partyIds.length >= reservation.partySize) return 'full';
  return rsvp === 'declined' ? 'declined' : 'open';
}

export function previewOf(reservation: Reservation): InvitePreview {
  // Parsing drops every field that the preview does not name.
  return invitePreviewSchema.parse({
    ...reservation,
    goingCount: reservation.partyIds.length,
    shareCents: shareAsked(reservation),
  });
}
