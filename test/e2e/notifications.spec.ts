import { HOUR } from '@banquette/core/shared/dates';
import { aBooking, aPerson, aVenue, readDoc, setClock } from '../support';
import { expect, expectAccessible, signIn, test } from '../support/browser';

test('the inbox shows news as it comes, opens its screen, and clears the bell', async ({ page }) => {
  const { id: reservationId, host } = await aBooking(await aVenue({ name: 'Ember Room' }));
  await signIn(page, host);
  await page.goto('/');
  await page.getByRole('button', { name: /^Notifications, 1/ }).click();
  await expect(page.getByRole('button', { name: /^New: Your table at Ember Room is booked/ })).toBeVisible();

  await host.call('cancelReservation', { reservationId });
  const refund = page.getByRole('button', { name: /\$100 is on its way back/ });
  await expect(refund).toBeVisible();
  await expectAccessible(page);
  await refund.click();
  await expect(page.getByLabel('Refunded: $100.00')).toBeVisible();

  await page.goBack();
  await page.getByRole('button', { name: 'Notification settings' }).click();
  await page.getByRole('switch', { name: 'Invites' }).click();
  await expect(() =>
    expect(readDoc(`users/${host.uid}/private/settings`)).resolves.toMatchObject({ invites: false }),
  ).toPass();
  await page.goBack();
  await page.goBack();
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('a reminder fires before arrival, and none for a cancelled booking', async ({ page, context }) => {
  const [gilt, kiln, host] = await Promise.all([
    aVenue({ name: 'Gilt' }),
    aVenue({ name: 'Kiln' }),
    aPerson(),
  ]);
  const kept = await aBooking(gilt, { host, date: '2027-01-14' });
  const cancelled = await aBooking(kiln, { host, date: '2027-01-14', arriveTime: '22:30' });
  const scheduled = () =>
    page.evaluate(() => JSON.parse(localStorage.getItem('banquette:reminders') ?? '[]'));
  await signIn(page, host);
  await expect.poll(scheduled).toEqual([`${kept.id}:arrival`, `${cancelled.id}:arrival`]);
  await host.call('cancelReservation', { reservationId: cancelled.id });
  await expect.poll(scheduled).toEqual([`${kept.id}:arrival`]);

  // The app asks for the server's time when it reconnects.
  await context.setOffline(true);
  await setClock(kept.arriveAt - HOUR);
  await context.setOffline(false);
  // Kiln's would have come later, and so taken this one's place.
  await expect(page.getByText('Tonight at Gilt')).toBeVisible();
});
