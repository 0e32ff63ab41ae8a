import { MAX_TEAM } from '@banquette/core/staff/calls';
import { ROLE_NAMES, roleId, type Role } from '@banquette/core/staff/roles';
import type { Invitation, VenueRole } from '@banquette/core/staff/schema';
import type { CollectionReference, DocumentReference, Query } from 'firebase-admin/firestore';
import { audit } from '../audit/record';
import { collection, roles } from '../kernel/collections';
import { refuse } from '../kernel/refuse';
import type { Work } from '../kernel/work';

export const invitations = (): CollectionReference<Invitation> => collection('staffInvitations');

export const roleRef = (venueId: string, userId: string): DocumentReference<VenueRole> =>
  roles().doc(roleId(venueId, userId));

export const teamOf = (venueId: string): Query<VenueRole> =>
  roles().where('venueId', '==', venueId).limit(MAX_TEAM);

export const adminsOf = (venueId: string): Query<VenueRole> => teamOf(venueId).where('role', '==', 'admin');

export const inWords = (role: Role): string => ROLE_NAMES[role].toLowerCase();

/** Changes a role, or takes it away for null. The venue keeps an admin, and an open invitation stays in step. */
export async function setRole(
  work: Work,
  held: VenueRole,
  role: Role | null,
  actorId: string | null,
): Promise<void> {
  const { venueId, userId, invitationId } = held;
  if (role === held.role) return;
  // The query locks every admin's role, so of two who remove each other the second finds itself alone.
  if (held.role === 'admin' && (await work.list(adminsOf(venueId))).length < 2) refuse('last-admin');

  if (role) work.update(roleRef(venueId, userId), { role });
  else work.delete(roleRef(venueId, userId));

  const invitation = invitationId && (await work.get(invitations().doc(invitationId)));
  if (invitation && role) work.update(invitations().doc(invitation.id), { role });
  else if (invitation) work.delete(invitations().doc(invitation.id));

  // The log must not tell whose account an open invitation reached.
  if (invitation) auditInvitation(work, invitation, role, actorId);
  else {
    const what = role
      ? `Changed a role from ${inWords(held.role)} to ${inWords(role)}`
      : `Removed the role of ${inWords(held.role)}`;
    audit(work, venueId, { actorId, topic: 'roles', what, subjectId: userId });
  }
}

export function auditInvitation(
  work: Work,
  before: Invitation,
  role: Role | null,
  actorId: string | null,
): void {
  const what = role
    ? `Changed an invitation from ${inWords(before.role)} to ${inWords(role)}`
    : `Withdrew the invitation of a new ${inWords(before.role)}`;
  audit(work, before.venueId, { actorId, topic: 'roles', what });
}
