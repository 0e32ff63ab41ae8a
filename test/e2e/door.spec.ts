import { showCode } from '@banquette/core/shared/codes';
import { chromium, type Page } from '@playwright/test';
import { aBooking, aMember, aPerson, aVenue, NIGHT, setClock, sweep } from '../support';
import {
  button,
  expect,
  expectAccessible,
  figure,
  launchOptions,
  open,
  PHONE,
  TABLET,
  test,
} from '../support/browser';
import { cameraShowing } from '../support/camera';
import { payWith, qrCode } from '../support/checkout';
import { readReservation } from '../support/party';
import { aMenuItem, DOORS_OPEN } from '../support/tabs';

test.use({ viewport: TABLET });

/** Waits for the full-screen answer to a code, and then for it to go. */
async function expectAnswer(page: Page, words: string | RegExp) {
  await expect(button(page, words)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(button(page, words)).toHaveCount(0);
}

async function typeCode(page: Page, code: string) {
  await page.getByLabel('Check-in code').fill(showCode(code).toLowerCase());
  await page.keyboard.press('Enter');
}

test("acceptance check 8: staff scan the guest's QR code, and the party is checked in on Tonight", async ({
  page,
}, info) => {
  const venue = await aVenue();
  const booking = await aBooking(venue);
  await setClock(DOORS_OPEN);
  await page.setViewportSize(PHONE);
  await open(page, booking.host, `/reservation/${booking.id}`);
  const flags = await cameraShowing(await qrCode(page).screenshot(), info.outputPath('qr.y4m'));

  const browser = await chromium.launch(launchOptions(...flags));
  try {
    const door = await browser.newPage({ permissions: ['camera'] });
    await open(door, await aMember(venue, 'staff'), `/ops/${venue.id}/tonight`);
    await button(door, 'Scan').click();
    await expectAnswer(door, 'Admit 4, Alex Moreno, Table T1, 4 of 4 in');
    await button(door, /^Back$/).click();
    await expect(button(door, /^Alex Moreno, Seated/)).toBeVisible();
  } finally {
    await browser.close();
  }
  await expect(page.getByText('Checked in', { exact: true })).toBeVisible();
  expect(await readReservation(booking)).toMatchObject({ status: 'checked_in', arrivedCount: 4 });
});

test('offline, Tonight stays readable with its age, and a code is looked up but admits nobody', async ({
  page,
  context,
}) => {
  const venue = await aVenue();
  const booking = await aBooking(venue);
  await setClock(DOORS_OPEN);
  await open(page, venue.admin, `/ops/${venue.id}/tonight`);
  await expect(button(page, 'Check in Alex Moreno')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('List saved just now')).toBeVisible();
  await page.getByPlaceholder('Name or code').fill('nobody');
  await expect(page.getByText('Nobody matches')).toBeVisible();
  await page.getByPlaceholder('Name or code').fill(booking.checkinCode.slice(0, 5));
  await button(page, 'Check in Alex Moreno').click();
  await expectAnswer(page, /On the list, Alex Moreno.*You're offline, so nobody was checked in/);
  expect((await readReservation(booking)).status).toBe('confirmed');
});

test('a whole night on two tablets and a phone ends in the figures worked out here', async ({
  page: door,
  newDevice,
}) => {
  const venue = await aVenue({ tables: 4, menuCategories: ['Bottles'] });
  const book = async (displayName, index, more = {}) =>
    aBooking(venue, { host: await aPerson({ displayName }), table: venue.tables[index], ...more });
  await Promise.all([
    book('Lee', 0, { partySize: 6, arriveTime: '23:00' }),
    book('Okafor', 1),
    aMenuItem(venue, 'Vodka', 30_000),
    aMenuItem(venue, 'Mixers', 2500),
  ]);
  const nextWeek = await book('Novak', 0, { date: '2027-01-23' });
  const [bar, phone] = [await newDevice(), await newDevice({ viewport: PHONE })];
  async function serve(table: string, total: string, ...items: string[]) {
    await button(bar, `Table ${table}`).click();
    for (const item of items) await button(bar, `Add ${item}`).click();
    await button(bar, `Send ${total}`).click();
    await expect(button(bar, /^Settle/)).toBeVisible();
  }

  await test.step('four of Lee’s six come early, and one more later', async () => {
    await setClock('2027-01-16T22:05-06:00');
    await open(door, await aMember(venue, 'staff'), `/ops/${venue.id}/tonight`);
    await button(door, 'Check in Lee').click();
    await button(door, 'Change the count').click();
    await button(door, /^4 in$/).click();
    await button(door, /^Lee, Seated.*4 of 6 in/).click();
    await button(door, 'More guests in').click();
    await expect(figure(door, 'Guests in: 5 / 10')).toBeVisible();
  });

  await test.step('a code for next week is turned away', async () => {
    await button(door, 'Scan').click();
    await typeCode(door, nextWeek.checkinCode);
    await expectAnswer(door, /Another night, Novak.*Saturday 23 January/);
    await button(door, /^Back$/).click();
  });

  await test.step('two walk in at T3, and move to T4', async () => {
    await button(door, /^Walk-in$/).click();
    await button(door, 'Seat now').click();
    await button(door, /^Walk-in, Seated.*T3/).click();
    await expectAccessible(door);
    await button(door, 'Move to another table').click();
    await button(door, 'Move to Table T4').click();
    await expect(button(door, /^Walk-in, Seated.*T4/)).toBeVisible();
  });

  await test.step('Lee orders 625.00, of which 25.00 is voided, and the walk-in 350.00', async () => {
    await open(bar, await aMember(venue, 'manager'), `/ops/${venue.id}/orders`);
    await serve('T1', '$625', 'Vodka', 'Vodka', 'Mixers');
    await button(bar, 'Void or comp Mixers').click();
    await bar.getByLabel('Reason').fill('Wrong table');
    await button(bar, 'Void $25.00').click();
    await expect(figure(bar, 'To collect: $500.00')).toBeVisible();
    await serve('T4', '$350', 'Vodka', 'Mixers', 'Mixers');
  });

  await test.step('Okafor never comes, and Shah buys the table', async () => {
    await setClock('2027-01-17T00:05-06:00');
    await sweep();
    await expect(button(door, /^Okafor, No-show/)).toBeVisible();
    await open(phone, await aPerson({ displayName: 'Shah' }), `/book/${venue.id}`);
    await button(phone, 'Table T2, available').click();
    await button(phone, 'Continue').click();
    await expect(phone.getByText('Non-refundable')).toBeVisible();
    await payWith(phone);
    await button(door, 'Check in Shah').click();
    await expectAnswer(door, 'Admit 4, Shah, Table T2');
  });

  await test.step('after closing, Shah’s last round is entered and settled', async () => {
    await setClock('2027-01-17T04:10-06:00');
    await sweep();
    await expect(button(door, /^Lee, Completed/)).toBeVisible();
    await bar.goto(`/ops/${venue.id}/orders?date=${NIGHT}`);
    await serve('T2', '$625', 'Vodka', 'Vodka', 'Mixers');
    await button(bar, 'Settle $525.00').click();
    await button(bar, 'Cash').click();
    await button(bar, 'Record payment').click();
    await expect(figure(phone, 'Paid in cash: -$525.00')).toBeVisible();
  });

  // Orders are 600 + 350 + 625 = 1,575. The walk-in fell 150 short, and the no-show forfeited 100.
  await bar.goto(`/ops/${venue.id}/analytics?from=${NIGHT}&to=${NIGHT}`);
  for (const tile of [
    'Revenue: $1,825',
    'Bookings: 4',
    'Covers: 11',
    'Average spend: $525',
    'Met the minimum: 67%',
    'No-show rate: 25%',
  ]) {
    await expect(figure(bar, `${tile},`)).toBeVisible();
  }
});
