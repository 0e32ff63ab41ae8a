import { readFileSync } from 'node:fs';
import { showCode } from '@banquette/core/shared/codes';
import sharp from 'sharp';
import { aBooking, aListedVenue, aPerson, aVenue, NIGHT, pay, readDoc, setClock } from '../support';
import { button, expect, expectAccessible, figure, open, TABLET, test } from '../support/browser';
import { payWith, qrCode } from '../support/checkout';
import { aFriend } from '../support/party';
import { anEmail } from '../support/sign-up';
import { askForCode, finishSignUp } from '../support/sign-up-screens';
import { aMenuItem, DOORS_OPEN } from '../support/tabs';

test('acceptance check 7: a new person signs up from an invite and joins, and the third sees "This table is full"', async ({
  page,
  context,
  newDevice,
}) => {
  const booking = await aBooking(await aVenue(), { partySize: 2 });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await open(page, booking.host, `/reservation/${booking.id}`);
  await button(page, 'Invite friends').click();
  await button(page, 'Copy link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  await page.keyboard.press('Escape');

  const friend = await newDevice();
  await friend.goto(link);
  await button(friend, 'Join').click();
  await friend.keyboard.type(await askForCode(friend, anEmail()));
  await finishSignUp(friend, 'Ari Kim');
  await expect(friend).toHaveURL(link);
  await button(friend, 'Join').click();
  await expect(friend.getByText('Your own pass')).toBeVisible();
  await expect(button(page, 'Ari Kim, Joined')).toBeVisible();

  const third = await newDevice();
  await open(third, await aPerson(), link);
  await expect(third.getByText('This table is full')).toBeVisible();
  await expect(button(third, 'Join')).toHaveCount(0);
  await third.goto(link.slice(0, -3));
  await expect(third.getByText('This link is not right')).toBeVisible();
});

test('the host shares an image, adds the night to a calendar, changes the party and runs late', async ({
  page,
  newDevice,
}) => {
  const venue = await aVenue();
  const booking = await aBooking(venue);
  async function more(action: string) {
    await button(page, 'More options').click();
    await button(page, action).click();
  }
  async function downloadFrom(act: () => Promise<void>) {
    const [download] = await Promise.all([page.waitForEvent('download'), act()]);
    return readFileSync(await download.path());
  }
  await open(page, booking.host, `/reservation/${booking.id}`);
  await button(page, 'Share as image').click();
  const { width, height } = await sharp(
    await downloadFrom(() => button(page, 'Share image').click()),
  ).metadata();
  expect(width / height).toBeCloseTo(4 / 5);
  await page.keyboard.press('Escape');
  expect(String(await downloadFrom(() => more('Add to calendar')))).toContain('DTSTART:20270117T040000Z');

  await more('Change party or time');
  await button(page, 'More guests').click();
  await button(page, /^11:00 PM$/).click();
  await expectAccessible(page);
  await button(page, 'Save changes').click();
  await expect(figure(page, 'Party: 5')).toBeVisible();

  await more('Running late');
  await button(page, 'Ask for 11:30 PM').click();
  const door = await newDevice({ viewport: TABLET });
  await open(door, venue.admin, `/ops/${venue.id}/tonight?date=${NIGHT}`);
  await button(door, 'Accept 11:30 PM for Alex Moreno').click();
  await expect(page.getByText('The venue expects you at 11:30 PM')).toBeVisible();
});

test('a party of three goes from the table search to a split tab @group', async ({ page, newDevice }) => {
  const city = 'new-orleans';
  const venue = await aListedVenue({ city, tables: [{ minSpendCents: 36_000 }, { zone: 'VIP' }] });
  const [host, jo] = [await aPerson({ homeCity: city }), await aPerson({ displayName: 'Jo Tanaka' })];
  await open(page, host, '/');
  await button(page, 'Find a table for your group').click();
  await button(page, 'Sat 16 Jan').click();
  await button(page, 'Fewer guests').click();
  await button(page, 'Budget').click();
  await page.getByLabel('Most for each person').fill('120');
  await button(page, 'Show tables').click();
  await expect(button(page, `${venue.name}, Table T2`)).toHaveCount(0);
  await button(page, `${venue.name}, Table T1, Main floor, $120 each`).click();
  await button(page, 'Continue').click();
  await payWith(page);
  await page.getByRole('switch', { name: 'Ask friends to chip in' }).click();

  const booking = { id: page.url().split('/').pop(), host };
  const [{ passCode }, ari] = [
    await aFriend(booking, jo),
    await aFriend(booking, await aPerson({ displayName: 'Ari Kim' })),
  ];
  const friend = await newDevice();
  await open(friend, jo, '/bookings');
  await button(friend, 'Table T1 for 3').click();
  await button(friend, 'Chip in').click();
  await expect(friend.getByText('Leaving does not return your share')).toBeVisible();
  await payWith(friend);
  await pay(ari, { reservationId: booking.id });
  await expect(button(page, 'Jo Tanaka, Joined, Chipped in $33.33')).toBeVisible();
  await expect(page.getByText('2 friends have paid, so $66.66 comes back to you.')).toBeVisible();

  await expect(friend.getByText(showCode(passCode))).toBeVisible();
  await setClock(DOORS_OPEN);
  await venue.admin.call('checkIn', { venueId: venue.id, code: passCode });
  await expect(button(page, 'Jo Tanaka, Arrived')).toBeVisible();
  const { id: menuItemId } = await aMenuItem(venue, 'Vodka', 20_000);
  await venue.admin.call('placeOrder', { reservationId: booking.id, items: [{ menuItemId, qty: 2 }] });
  for (const device of [page, friend]) {
    await expect(figure(device, '2 × Vodka: $400.00')).toBeVisible();
    await expect(figure(device, 'Each: $100.00')).toBeVisible();
  }
});

test('on a sold-out night, a cancellation reaches the first in line @group', async ({ page, newDevice }) => {
  const venue = await aVenue();
  const booking = await aBooking(venue);
  await open(page, await aPerson({ displayName: 'Ari Kim' }), `/book/${venue.id}?date=${NIGHT}`);
  await button(page, 'Join the waitlist').click();
  await button(page, 'Get in line').click();
  await expect(page.getByText('First in line')).toBeVisible();
  const door = await newDevice({ viewport: TABLET });
  await open(door, venue.admin, `/ops/${venue.id}/tonight?date=${NIGHT}`);
  await expect(door.getByText('4 guests · Up to $500')).toBeVisible();

  await booking.host.call('cancelReservation', { reservationId: booking.id });
  await expect(page.getByText('A table came free', { exact: true })).toBeVisible();
  await button(page, 'Checkout').click();
  await payWith(page);
  await expect(qrCode(page)).toBeVisible();
  await expect(button(door, /^Ari Kim, Due/)).toBeVisible();
  expect((await readDoc(`reservations/${page.url().split('/').pop()}`)).source).toBe('waitlist');
});
