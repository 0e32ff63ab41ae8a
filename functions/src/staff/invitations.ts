import { HOUR } from '@banquette/core/shared/dates';
import { MAX_TEAM } from '@banquette/core/staff/calls';
import { ROLES, type Role } from '@banquette/core/staff/roles';
import type { Invitation } from '@banquette/core/staff/schema';
import { audit } from '../audit/record';
import { userIdOf } from '../auth/accounts';
import { accountOf, venues } from '../kernel/collections';
import type { Context } from '../kernel/context';
import type { Facts } from '../kernel/facts';
import type { Handler } from '../kernel/feature';
import { derivedId } from '../kernel/ids';
import { deleteAll, forEachDoc } from '../kernel/pages';
import { limitRate } from '../kernel/rateLimit';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import type { Work } from '../kernel/work';
import { notify } from '../notifications/notify';
import { auditInvitation, invitations, inWords, roleRef, setRole, teamOf } from './team';

declare module '../kernel/facts' {
  interface Facts {
    /** To an address that has no account. */
    strangerInvited: { invitationId: string };
  }
}

const INVITE_RATE = { max: MAX_TEAM, perMs: HOUR };

async function titleOf({ venueId, role }: Invitation): Promise<string> {
  const venue = (await venues().doc(venueId).get()).data();
  return `${venue?.name} invited you to its team as ${role === 'admin' ? 'an' : 'a'} ${inWords(role)}`;
}

/** Gives an invitation's role to an account. It works at once. */
async function grant(work: Work, invitation: Invitation, userId: string): Promise<void> {
  const { id, venueId, role, createdAt } = invitation;
  work.set(invitations().doc(id), { ...invitation, userId });
  work.set(roleRef(venueId, userId), { venueId, userId, role, invitationId: id, createdAt: work.now });
  await notify(work, [userId], {
    kind: 'staff',
    key: `${id}:${createdAt}`,
    title: await titleOf(invitation),
    body: 'Open Operations from your profile to start.',
    path: `/ops/${venueId}`,
  });
}

async function checkRoom(venueId: string): Promise<void> {
  const waiting = invitations().where('venueId', '==', venueId).where('userId', '==', null);
  const [members, invited] = await Promise.all([teamOf(venueId).count().get(), waiting.count().get()]);
  if (members.data().count + invited.data().count >= MAX_TEAM) refuse('team-full');
}

/** Changes the role that an invitation offers, or withdraws it for null. */
async function amend(work: Work, invitation: Invitation, role: Role | null, actorId: string): Promise<void> {
  const held = invitation.userId && (await work.get(roleRef(invitation.venueId, invitation.userId)));
  if (held) return setRole(work, held, role, actorId);
  if (role === invitation.role) return;
  if (role) work.update(invitations().doc(invitation.id), { role });
  else work.delete(invitations().doc(invitation.id));
  auditInvitation(work, invitation, role, actorId);
}

export const inviteStaff: Handler<'inviteStaff'> = async ({ venueId, email, role }, call) => {
  const id = derivedId(venueId, email);
  await transact(call, async (work) => {
    const earlier = await work.get(invitations().doc(id));
    if (earlier) return amend(work, earlier, role, call.userId);

    const userId = await userIdOf(work, email);
    const held = userId && (await work.get(roleRef(venueId, userId)));
    if (held) return setRole(work, held, role, call.userId);

    await Promise.all([limitRate(work, 'inviteStaff', call.userId, INVITE_RATE), checkRoom(venueId)]);
    const invitation: Invitation = { id, venueId, email, role, userId: null, createdAt: work.now };
    audit(work, venueId, { actorId: call.userId, topic: 'roles', what: `Invited a new ${inWords(role)}` });
    if (userId) return grant(work, invitation, userId);
    work.set(invitations().doc(id), invitation);
    work.emit({ kind: 'strangerInvited', invitationId: id });
  });
  return {};
};

export const withdrawInvitation: Handler<'withdrawInvitation'> = ({ venueId, email }, call) =>
  transact(call, async (work) => {
    const invitation = await work.get(invitations().doc(derivedId(venueId, email)));
    if (!invitation)
      refuse('not-found', { message: 'That invitation has been accepted or withdrawn already.' });
    await amend(work, invitation, null, call.userId);
    return {};
  });

export async function mailInvitation(
  { invitationId }: Facts['strangerInvited'],
  context: Context,
): Promise<void> {
  const invitation = (await invitations().doc(invitationId).get()).data();
  if (!invitation) return;
  await context.services.mail?.send({
    to: invitation.email,
    subject: await titleOf(invitation),
    text: 'Sign in to Banquette with this e-mail address, then open Operations from your profile.',
    idempotencyKey: `${invitationId}:${invitation.createdAt}`,
  });
}

/** Grants the roles that were waiting for an address that has just been verified. */
export async function claimInvitations({ userId }: Facts['emailVerified'], context: Context): Promise<void> {
  const email = (await accountOf(userId).get()).data()?.email;
  if (!email) return;

  await forEachDoc(invitations().where('email', '==', email), ({ ref }) =>
    transact(context, async (work) => {
      const invitation = await work.get(ref);
      if (!invitation || invitation.userId === userId) return;
      const held = await work.get(roleRef(invitation.venueId, userId));
      if (!held) return grant(work, invitation, userId);

      // Already on the team, by phone. An invitation never lowers a role.
      work.delete(ref);
      if (ROLES.indexOf(invitation.role) > ROLES.indexOf(held.role))
        await setRole(work, held, invitation.role, null);
    }),
  );
}

export function forgetInvitations({ userId }: Facts['accountDeleted']): Promise<void> {
  return deleteAll(invitations().where('userId', '==', userId));
}
