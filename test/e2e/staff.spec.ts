import type { Page } from '@playwright/test';
import { aMember, aVenue } from '../support';
import { expect, expectAccessible, signIn, TABLET, test } from '../support/browser';
import { signUp } from '../support/sign-up';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
const menuOf = (page: Page) => page.getByRole('navigation', { name: 'Operations' }).getByRole('button');

test.use({ viewport: TABLET });

test('Acceptance check 11: a staff member opens Operations, and Menu, Analytics and Staff are hidden', async ({
  page,
}) => {
  const venue = await aVenue();
  const member = await aMember(venue, 'staff');
  await signIn(page, member);
  await page.goto('/profile');
  await press(page, /^Operations/);
  await expect(menuOf(page)).toHaveText([/Tonight/, /Orders/, /Back to guest app/]);

  await page.goto(`/ops/${venue.id}/analytics`);
  await expect(page.getByText('This is for managers')).toBeVisible();

  await venue.admin.call('changeRole', { venueId: venue.id, userId: member.uid, role: 'manager' });
  await expect(page.getByRole('heading', { name: 'Analytics' })).toBeVisible();
  await expect(menuOf(page)).toHaveText([
    /Tonight/,
    /Orders/,
    /Floorplan/,
    /Nights/,
    /Menu/,
    /Events/,
    /Analytics/,
    /Back to guest app/,
  ]);

  await venue.admin.call('revokeStaff', { venueId: venue.id, userId: member.uid });
  await expect(page.getByText('You are not on this team')).toBeVisible();
});

test('an admin invites someone, who switches to the venue, and the audit log tells the story', async ({
  page,
  newDevice,
}) => {
  const [venue, newer, person] = await Promise.all([
    aVenue({ name: 'Quince' }),
    aVenue({ name: 'Medlar' }),
    signUp(),
  ]);
  await signIn(page, venue.admin);
  await page.goto(`/ops/${venue.id}/staff`);

  await press(page, /^Sam Okafor/);
  await press(page, 'Leave the team');
  await press(page, 'Leave');
  await expect(page.getByRole('alert')).toContainText('A venue needs at least one admin.');

  await press(page, 'Invite');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(` ${person.email.toUpperCase()}`);
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await expectAccessible(page);
  await press(page, 'Send invitation');
  await expect(page.getByText(person.email, { exact: true })).toBeVisible();
  await newer.admin.call('inviteStaff', { venueId: newer.id, email: person.email, role: 'staff' });

  const theirs = await newDevice({ viewport: TABLET });
  await signIn(theirs, person);
  await theirs.goto('/ops');
  await press(theirs, 'Switch venue, now Medlar');
  await press(theirs, 'Quince, Manager');
  await expect(theirs).toHaveURL(`/ops/${venue.id}/tonight`);
  await expect
    .poll(async () => (await venue.admin.call('listStaff', { venueId: venue.id })).invited)
    .toEqual([]);

  await test.step('a restart with Firebase out of reach opens the last venue from its saved copy', async () => {
    const { origin } = new URL(theirs.url());
    await theirs.route(
      (url) => url.origin !== origin,
      (route) => route.abort(),
    );
    await theirs.goto('/ops');
    await expect(theirs.getByRole('button', { name: 'Switch venue, now Quince' })).toBeVisible();
  });

  await press(page, 'Audit log');
  await expect(page.getByText('Invited a new manager')).toBeVisible();
  await expect(page.getByText('Joined the team with the role of manager')).toBeVisible();
  await expect(page.getByText(person.displayName)).toBeVisible();
  await expectAccessible(page);
});
