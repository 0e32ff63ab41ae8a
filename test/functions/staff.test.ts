import { expect, it } from 'vitest';
import { auditLogOf } from '@/lib/api/audit';
import { readAll } from '@/lib/api/refs';
import { rolesOf } from '@/lib/api/staff';
import { aMember, aVenue, callDev, refusalOf, type Person, type TestVenue } from '../support';
import { anEmail, signUp } from '../support/sign-up';

const listOf = ({ id, admin }: TestVenue) => admin.call('listStaff', { venueId: id });
const logOf = ({ id, admin }: TestVenue) => readAll(auditLogOf(admin.db, id, 'roles'));
const rolesHeldBy = async ({ db, uid }: Person) => (await readAll(rolesOf(db, uid))).map(({ role }) => role);

it('gives an existing account the role at once, yet lists it like any invitation until it is used', async () => {
  const [venue, known] = await Promise.all([aVenue(), signUp()]);
  const unknown = anEmail();
  await venue.admin.call('inviteStaff', {
    venueId: venue.id,
    email: ` ${known.email.toUpperCase()}`,
    role: 'manager',
  });
  await venue.admin.call('inviteStaff', { venueId: venue.id, email: unknown, role: 'manager' });

  expect(await rolesHeldBy(known)).toEqual(['manager']);
  expect(await listOf(venue)).toEqual({
    members: [expect.objectContaining({ userId: venue.admin.uid })],
    invited: [unknown, known.email].map((email) => ({
      email,
      role: 'manager',
      createdAt: expect.any(Number),
    })),
  });
  expect(JSON.stringify(await logOf(venue))).not.toMatch(new RegExp(`${known.uid}|@`));

  await known.call('acceptRole', { venueId: venue.id });
  expect(await listOf(venue)).toMatchObject({
    members: [{ role: 'admin' }, { displayName: 'Jo Tanaka', role: 'manager' }],
    invited: [{ email: unknown }],
  });
});

it('mails a new address once, and gives it the latest role when it is first verified', async () => {
  const venue = await aVenue({ name: 'Quince' });
  const email = anEmail();
  await venue.admin.call('inviteStaff', { venueId: venue.id, email, role: 'admin' });
  await venue.admin.call('inviteStaff', { venueId: venue.id, email, role: 'staff' });

  expect(await callDev('devMessages', { to: email })).toMatchObject({
    messages: [{ subject: 'Quince invited you to its team as an admin' }],
  });
  expect(await rolesHeldBy(await signUp(email))).toEqual(['staff']);
});

it('gives nothing for a withdrawn invitation, with or without an account', async () => {
  const [venue, known] = await Promise.all([aVenue(), signUp()]);
  const unknown = anEmail();
  for (const email of [known.email, unknown]) {
    await venue.admin.call('inviteStaff', { venueId: venue.id, email, role: 'admin' });
    await venue.admin.call('withdrawInvitation', { venueId: venue.id, email });
  }

  expect(await rolesHeldBy(known)).toEqual([]);
  expect(await rolesHeldBy(await signUp(unknown))).toEqual([]);
  expect((await listOf(venue)).invited).toEqual([]);
});

it('changes and revokes a role with effect on the next call, and logs whose it was', async () => {
  const venue = await aVenue();
  const member = await aMember(venue, 'staff');
  const whom = { venueId: venue.id, userId: member.uid };

  await venue.admin.call('changeRole', { ...whom, role: 'admin' });
  expect((await member.call('listStaff', { venueId: venue.id })).members).toHaveLength(2);
  await venue.admin.call('revokeStaff', whom);
  await venue.admin.call('revokeStaff', whom);

  expect(await refusalOf(member.call('listStaff', { venueId: venue.id }))).toBe('not-allowed');
  expect(await refusalOf(venue.admin.call('changeRole', { ...whom, role: 'staff' }))).toBe('not-found');
  expect(await logOf(venue)).toMatchObject([
    { what: 'Removed the role of admin', actorId: venue.admin.uid, subjectId: member.uid },
    { what: 'Changed a role from staff member to admin', actorId: venue.admin.uid, subjectId: member.uid },
  ]);
});

it('keeps the last admin, whichever way they try to go', async () => {
  const [{ id: venueId, admin: founder }, heir] = await Promise.all([aVenue(), signUp()]);
  const { email, uid: userId } = heir;
  await founder.call('inviteStaff', { venueId, email, role: 'admin' });
  await founder.call('inviteStaff', { venueId, email: anEmail(), role: 'admin' });
  await founder.call('revokeStaff', { venueId, userId: founder.uid });

  expect(await refusalOf(heir.call('revokeStaff', { venueId, userId }))).toBe('last-admin');
  expect(await refusalOf(heir.call('changeRole', { venueId, userId, role: 'manager' }))).toBe('last-admin');
  expect(await refusalOf(heir.call('inviteStaff', { venueId, email, role: 'staff' }))).toBe('last-admin');
  expect(await refusalOf(heir.call('withdrawInvitation', { venueId, email }))).toBe('last-admin');
  expect(await rolesHeldBy(heir)).toEqual(['admin']);
});

it('forgets the invitation of an account that is deleted', async () => {
  const [venue, person] = await Promise.all([aVenue(), signUp()]);
  await venue.admin.call('inviteStaff', { venueId: venue.id, email: person.email, role: 'staff' });
  await person.call('deleteAccount', {});
  expect((await listOf(venue)).invited).toEqual([]);
});
