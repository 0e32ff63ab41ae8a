import { MAX_TEAM, type Member } from '@banquette/core/staff/calls';
import { ROLES } from '@banquette/core/staff/roles';
import { audit } from '../audit/record';
import { users } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { transact } from '../kernel/transact';
import { invitations, inWords, roleRef, setRole, teamOf } from './team';

function bySeniority(one: Member, other: Member): number {
  return (
    ROLES.indexOf(other.role) - ROLES.indexOf(one.role) || one.displayName.localeCompare(other.displayName)
  );
}

export const listStaff: Handler<'listStaff'> = async ({ venueId }, call) => {
  const [team, open] = await Promise.all([
    teamOf(venueId).get(),
    invitations().where('venueId', '==', venueId).limit(MAX_TEAM).get(),
  ]);
  const joined = team.docs.map((doc) => doc.data()).filter(({ invitationId }) => !invitationId);
  const people = await transact(call, (work) =>
    work.peek(...joined.map(({ userId }) => users().doc(userId))),
  );

  const members = joined.flatMap(({ userId, role }, index) => {
    const person = people[index];
    return person ? { userId, role, displayName: person.displayName, photoUrl: person.photoUrl } : [];
  });
  const invited = open.docs
    .map((doc) => doc.data())
    .map(({ email, role, createdAt }) => ({ email, role, createdAt }));
  return {
    members: members.sort(bySeniority),
    invited: invited.sort((one, other) => other.createdAt - one.createdAt),
  };
};

export const changeRole: Handler<'changeRole'> = ({ venueId, userId, role }, call) =>
  transact(call, async (work) => {
    await setRole(work, await work.need(roleRef(venueId, userId)), role, call.userId);
    return {};
  });

export const revokeStaff: Handler<'revokeStaff'> = ({ venueId, userId }, call) =>
  transact(call, async (work) => {
    const held = await work.get(roleRef(venueId, userId));
    if (held) await setRole(work, held, null, call.userId);
    return {};
  });

export const acceptRole: Handler<'acceptRole'> = ({ venueId }, call) =>
  transact(call, async (work) => {
    const ref = roleRef(venueId, call.userId);
    const [held] = await work.peek(ref);
    if (!held?.invitationId) return {};
    work.update(ref, { invitationId: null });
    work.delete(invitations().doc(held.invitationId));
    audit(work, venueId, {
      actorId: call.userId,
      topic: 'roles',
      what: `Joined the team with the role of ${inWords(held.role)}`,
    });
    return {};
  });
