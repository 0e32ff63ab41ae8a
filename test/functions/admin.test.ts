import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Notification } from '@banquette/core/notifications/schema';
import { queryToken } from '@banquette/core/shared/text';
import type { Venue } from '@banquette/core/venues/schema';
import { expect, it } from 'vitest';
import { venuesIn } from '@/lib/api/admin';
import { readAll, readOne } from '@/lib/api/refs';
import { payoutDoc, venueDoc } from '@/lib/api/venues';
import { emulatorEnv, PROJECT_ID, ROOT } from '../../dev/run/settings';
import {
  aBooking,
  adminDb,
  aHold,
  aPlatformAdmin,
  aVenue,
  aVisitor,
  readDoc,
  readDocs,
  refusalDetailsOf,
  refusalOf,
} from '../support';
import { anEmail, signUp } from '../support/sign-up';

const readVenue = (id: string) => readDoc<Venue>(`venues/${id}`);

it('takes a venue from draft through a refusal to published, and tells its admin each time', async () => {
  const [{ id: venueId, admin }, platform] = await Promise.all([
    aVenue({ status: 'draft', name: 'Quince' }),
    aPlatformAdmin(),
  ]);
  expect(await refusalOf(platform.call('publishVenue', { venueId }))).toBe('venue-not-submitted');

  await admin.call('submitVenue', { venueId });
  for (const token of [null, queryToken('quin')]) {
    expect((await readAll(venuesIn(platform.db, 'pending', token))).map(({ id }) => id)).toContain(venueId);
  }
  expect(await refusalOf(admin.call('publishVenue', { venueId }))).toBe('not-allowed');
  expect(await refusalOf(platform.call('sendVenueBack', { venueId, reason: ' ' }))).toBe('invalid-input');
  await platform.call('sendVenueBack', { venueId, reason: 'Add a photo' });
  expect(await readVenue(venueId)).toMatchObject({ status: 'draft', statusReason: 'Add a photo' });

  await admin.call('submitVenue', { venueId });
  await platform.call('publishVenue', { venueId });
  await platform.call('publishVenue', { venueId });
  expect(await readOne(venueDoc(aVisitor().db, venueId))).toMatchObject({
    status: 'published',
    statusReason: null,
  });
  expect(
    await readDocs<Notification>(adminDb.collection(`users/${admin.uid}/notifications`).orderBy('createdAt')),
  ).toMatchObject([
    { title: 'Quince needs changes before it goes live', body: 'Add a photo' },
    { title: 'Quince is live on Banquette' },
  ]);
});

it('needs hours and a table, to submit and again to approve', async () => {
  const [draft, pending, platform] = await Promise.all([
    aVenue({ status: 'draft', tables: 0 }),
    aVenue({ status: 'pending', hours: [] }),
    aPlatformAdmin(),
  ]);
  expect(await refusalDetailsOf(draft.admin.call('submitVenue', { venueId: draft.id }))).toEqual({
    reason: 'venue-incomplete',
    message: 'The venue still needs at least one table.',
  });
  expect(await refusalOf(platform.call('publishVenue', { venueId: pending.id }))).toBe('venue-incomplete');
});

it('suspends a venue, whose guests can then give a booking back in full, and restores it', async () => {
  const [venue, platform] = await Promise.all([aVenue({ cancelHours: 720 }), aPlatformAdmin()]);
  const { id: reservationId, host } = await aBooking(venue);
  await platform.call('suspendVenue', { venueId: venue.id, reason: 'The licence has lapsed' });

  await expect(readOne(venueDoc(host.db, venue.id))).rejects.toMatchObject({ code: 'permission-denied' });
  expect(await host.call('cancelReservation', { reservationId })).toMatchObject({ refundedCents: 10_000 });
  expect(await refusalOf(aHold(venue))).toBe('venue-unavailable');
  expect(await refusalOf(venue.admin.call('submitVenue', { venueId: venue.id }))).toBe('wrong-venue-status');

  await platform.call('publishVenue', { venueId: venue.id });
  expect(await aHold(venue)).toMatchObject({ status: 'held' });
});

it("sets a payout status that the venue's admin can read", async () => {
  const [{ id: venueId, admin }, platform] = await Promise.all([aVenue(), aPlatformAdmin()]);
  await platform.call('setPayoutStatus', { venueId, status: 'active' });
  expect(await readOne(payoutDoc(admin.db, venueId))).toMatchObject({ status: 'active' });
  expect(await refusalOf(platform.call('setPayoutStatus', { venueId: 'nowhere', status: 'active' }))).toBe(
    'not-found',
  );
});

it("names and removes a platform admin by the operator's command", async () => {
  const command = (...args: string[]) =>
    promisify(execFile)('npm', ['run', '-s', 'platform-admin', '--', '--project', PROJECT_ID, ...args], {
      cwd: ROOT,
      env: { ...process.env, ...emulatorEnv },
    });
  const [person, venue] = await Promise.all([signUp(), aVenue()]);
  const act = () => person.call('setPayoutStatus', { venueId: venue.id, status: 'pending' });

  await expect(command(anEmail())).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('has no account'),
  });
  expect((await command(person.email.toUpperCase())).stdout).toContain('is now a platform admin');
  expect(await act()).toEqual({});
  await command('--revoke', person.email);
  expect(await refusalOf(act())).toBe('not-allowed');
});
