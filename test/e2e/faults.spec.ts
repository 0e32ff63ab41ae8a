import { HOUR } from '@banquette/core/shared/dates';
import { aBooking, adminDb, aPerson, aVenue, NIGHT, readDocs, START } from '../support';
import { button, expect, loseAnswersOf, open, test } from '../support/browser';
import { payButton, payWith, qrCode } from '../support/checkout';

test('double taps, a clock an hour off and a connection that drops while paying make one booking and one charge', async ({
  page,
}) => {
  const venue = await aVenue({ tables: [{ depositCents: 10_101 }] });
  const charges = async () =>
    (await readDocs(adminDb.collection('devLedger').where('amountCents', '==', 10_101))).length;
  const before = await charges();
  await page.clock.setSystemTime(START + HOUR);
  await open(page, await aPerson(), `/book/${venue.id}?date=${NIGHT}&table=${venue.table.id}`);
  await button(page, 'Continue').dblclick();
  await expect(page.getByRole('timer', { name: /Held for (10:00|9:\d\d) more/ })).toBeVisible();

  await page.route('**/confirmPayment', (route) => route.abort('connectionreset'));
  await payWith(page);
  await expect(page.getByText('We could not confirm your payment')).toBeVisible();
  await loseAnswersOf(page, 'confirmPayment');
  await payButton(page).click();
  await button(page, /by card$/).dblclick();

  await expect(qrCode(page)).toBeVisible();
  expect(await readDocs(adminDb.collection('reservations').where('venueId', '==', venue.id))).toHaveLength(1);
  expect(await charges()).toBe(before + 1);
});

test('a corrupt offline copy is set aside, and written afresh', async ({ page }) => {
  const booking = await aBooking(await aVenue());
  await open(page, booking.host, `/reservation/${booking.id}`);
  await expect(qrCode(page)).toBeVisible();
  await page.addInitScript(() => {
    const rubbish = ['{"data":', '{"data":[{"id":7}],"savedAt":9e15}', 'null'];
    const keys = Object.keys(localStorage).filter((key) => key.startsWith('banquette:copy:'));
    keys.forEach((key, index) => localStorage.setItem(key, rubbish[index % rubbish.length]));
  });
  await page.reload();
  await expect(qrCode(page)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).toContain(booking.checkinCode);
});
