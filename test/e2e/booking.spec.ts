import { showCode } from '@banquette/core/shared/codes';
import { ports } from '../../dev/run/settings';
import { aBooking, aHold, aListedVenue, aPerson, aVenue, NIGHT, readDoc, setClock, sweep } from '../support';
import { button, expect, expectAccessible, figure, open, test } from '../support/browser';
import { payButton, payWith, qrCode } from '../support/checkout';
import { readReservation } from '../support/party';

test('acceptance check 2: a guest picks tomorrow for four, sees a free table with a deposit of 100.00, and books it', async ({
  page,
}) => {
  const venue = await aListedVenue({ tables: [{ capacity: 4 }] });
  await open(page, await aPerson(), `/venue/${venue.id}`);
  await button(page, 'Book a table').click();
  await button(page, /Fri(day)? 15/).click();
  await expect(page.getByText('4 guests', { exact: true })).toBeVisible();
  await button(page, 'Table T1, available').click();
  await expect(figure(page, 'Minimum spend: $500')).toBeVisible();
  await expect(figure(page, 'Deposit now: $100')).toBeVisible();

  await button(page, 'Arrive 10:00 PM').click();
  await button(page, '12:30 AM').click();
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await expect(page.getByText('Refundable until Fri 15 Jan, 12:30 AM')).toBeVisible();
  await page.getByLabel('Note for the venue').fill('A <b>birthday</b>');
  await payWith(page, 'Bank approval');
  await button(page, 'Approve').click();
  await expect(qrCode(page)).toBeVisible();
  await expect(page.getByText('Friday night, 12:30 AM')).toBeVisible();
  await expect(page.getByText('A <b>birthday</b>')).toBeVisible();
  expect(await readReservation({ id: page.url().split('/').pop() })).toMatchObject({
    status: 'confirmed',
    date: '2027-01-15',
    arriveAt: Date.parse('2027-01-16T06:30Z'),
  });
  await page.goBack();
  await expect(page.getByText('Table T1 is yours')).toBeVisible();
});

test('acceptance check 3: a hold shows on another floorplan within 2 seconds, and backing out frees it', async ({
  page,
  newDevice,
}) => {
  const venue = await aVenue({ tables: 2 });
  const other = await newDevice({ timezoneId: 'Asia/Tokyo' });
  for (const device of [page, other]) {
    await open(device, await aPerson(), `/book/${venue.id}?date=${NIGHT}`);
    await button(device, 'Table T1, available').click();
  }
  const held = page.waitForResponse(
    (response) => response.url().endsWith('/holdTable') && response.status() === 200,
  );
  await button(page, 'Continue').click();
  await held;
  await expect(button(other, 'Table T1, held')).toBeVisible({ timeout: 2000 });
  await expect(other.getByText('Table T1 was just taken')).toBeVisible();
  await expect(other.getByText('Free, and most like it')).toBeVisible();

  await expect(payButton(page)).toBeVisible();
  await page.goBack();
  await expect(button(other, 'Continue')).toBeVisible();
});

test('acceptance check 4: after 10 minutes unpaid, the hold is cancelled and the table is available', async ({
  page,
}) => {
  const hold = await aHold(await aVenue());
  await open(page, hold.host, '/bookings');
  await button(page, 'Resume checkout').click();
  await expect(payButton(page)).toBeVisible();
  await page.reload();
  await expect(payButton(page)).toBeVisible();

  await setClock(hold.createdAt + 10 * 60_000);
  await sweep();
  await expect(page.getByText('Your hold has ended')).toBeVisible();
  expect(await readReservation(hold)).toMatchObject({
    status: 'cancelled',
    cancellation: { cause: 'expired' },
  });
  await button(page, 'Pick a table').click();
  await expect(button(page, 'Table T1, available')).toBeVisible();
});

test('acceptance check 5: a declined card shows an error and the reservation stays held', async ({
  page,
}) => {
  const hold = await aHold(await aVenue());
  await open(page, hold.host, `/checkout/table/${hold.id}`);
  await payWith(page, 'Declined');
  await expect(page.getByText('Your payment was declined')).toBeVisible();
  expect((await readReservation(hold)).status).toBe('held');
  await payButton(page).click();
  await button(page, 'Pay with wallet').click();
  await expect(qrCode(page)).toBeVisible();
});

test('acceptance check 6: cancelling 48 hours ahead refunds the payment, and a lapsed refund asks again', async ({
  page,
}) => {
  const venue = await aVenue({ tables: 2 });
  const early = await aBooking(venue);
  const late = await aBooking(venue, { host: early.host, table: venue.tables[1] });
  async function askToCancel() {
    await button(page, 'More options').click();
    await button(page, 'Cancel booking').click();
    await expect(page.getByText('You get $100.00 back.')).toBeVisible();
  }

  await setClock('2027-01-14T22:00-06:00');
  await open(page, early.host, `/reservation/${early.id}`);
  await askToCancel();
  await button(page, 'Yes, cancel it').click();
  await expect(page.getByText('You cancelled this booking')).toBeVisible();
  await expect(figure(page, 'Refunded: $100.00')).toBeVisible();
  await expect(qrCode(page)).toHaveCount(0);
  expect((await readDoc(`payments/${early.paymentId}`)).status).toBe('refunded');

  await page.goto(`/reservation/${late.id}`);
  await askToCancel();
  await setClock(late.refundUntil + 1000);
  await button(page, 'Yes, cancel it').click();
  await expect(page.getByText('the venue keeps the $100.00 deposit')).toBeVisible();
  expect((await readReservation(late)).status).toBe('confirmed');
});

test('acceptance check 12: in airplane mode a booking opens with its QR code, also after a restart', async ({
  page,
  context,
}) => {
  const booking = await aBooking(await aVenue());
  async function expectTicket() {
    await expect(qrCode(page)).toBeVisible();
    await expect(page.getByText(showCode(booking.checkinCode))).toBeVisible();
    await expect(figure(page, 'Minimum: $500')).toBeVisible();
  }
  await open(page, booking.host, '/bookings');
  await expect(button(page, 'Table T1 for 4')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Table T1 for 4').click();
  await expectTicket();
  await page.getByRole('switch', { name: 'Ask friends to chip in' }).click();
  await expect(page.getByText("You're offline. Connect and try again.")).toBeVisible();

  // A phone has the app's own files, so only Firebase stays out of reach.
  await context.route(
    (url) => url.port !== String(ports.app),
    (route) => route.abort(),
  );
  await context.setOffline(false);
  await page.goto('/bookings');
  await button(page, 'Table T1 for 4').click();
  await expectTicket();
});

test('a table is booked by the keyboard alone, following what a screen reader says', async ({ page }) => {
  const venue = await aVenue({ tables: 3 });
  async function choose(label: string | RegExp) {
    const target = button(page, label);
    await expect(target).toBeVisible();
    for (let presses = 0; presses < 40; presses++) {
      if (await target.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
    await page.keyboard.press('Enter');
  }
  await open(page, await aPerson(), `/venue/${venue.id}`);
  await choose('Book a table');
  await choose('More guests');
  await choose('Table T2, available, Main floor, seats 8, minimum spend $500');
  await choose('Continue');
  await choose(/^Pay \$100$/);
  await choose('Pay $100.00 by card');
  await expect(qrCode(page)).toBeVisible();
  await expect(figure(page, 'Party: 5')).toBeVisible();
});

test('the floorplan starts from how the guest usually books, and offers to book again', async ({ page }) => {
  const venue = await aVenue({ tables: [{}, { zone: 'Terrace', minSpendCents: 90_000 }] });
  const { host } = await aBooking(venue, { table: venue.tables[1], partySize: 7, arriveTime: '23:30' });
  await setClock('2027-01-18T12:00-06:00');
  await sweep();
  await open(page, host, `/book/${venue.id}`);
  await button(page, 'Show as a list').click();
  await button(page, /Table T2, .* best fit/).click();
  await expect(page.getByText('7 guests', { exact: true })).toBeVisible();
  await expect(button(page, 'Arrive 11:30 PM')).toBeVisible();

  await page.goto('/bookings');
  await page.getByRole('tab', { name: 'Past' }).click();
  await button(page, 'Book again').click();
  await expect(page.getByRole('heading', { name: 'Table T2' })).toBeVisible();
});
