import type { Reservation } from '@banquette/core/booking/schema';
import { CITIES } from '@banquette/core/shared/cities';
import type { Venue } from '@banquette/core/venues/schema';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { aBooking, adminDb, aPlatformAdmin, aVenue, lastCode, readDoc, uniqueId } from '../support';
import { expect, expectAccessible, signIn, TABLET, test } from '../support/browser';
import { anEmail } from '../support/sign-up';

const press = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true }).click();
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Tests share a database, so a city with no venue stands in for an empty one. */
async function anEmptyCity() {
  for (const city of CITIES) {
    if ((await adminDb.collection('venues').where('city', '==', city.slug).limit(1).get()).empty) return city;
  }
  throw new Error('Every city has a venue.');
}

async function aPicture(background: string) {
  const buffer = await sharp({ create: { width: 640, height: 480, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return { name: `${background}.jpg`, mimeType: 'image/jpeg', buffer };
}

test('Acceptance check 1: a new user signs up and creates a venue, which once published is on Discover and Map', async ({
  page,
  newDevice,
}) => {
  const [city, email, name] = [await anEmptyCity(), anEmail(), uniqueId('Quince')];

  await test.step('sign up', async () => {
    await page.goto('/');
    await field(page, 'E-mail address').fill(email);
    await press(page, 'Send me a code');
    await expect(page.getByLabel('Six-digit code')).toBeVisible();
    await page.getByLabel('Six-digit code').fill(await lastCode(email));
    await field(page, 'Your name').fill('Robin Achebe');
    await press(page, /^Home city/);
    await field(page, 'Search').fill(city.name);
    await press(page, new RegExp(`^${city.name},`));
    await page.getByRole('checkbox').click();
    await press(page, 'Create my account');
    await expect(page.getByText('No venues near you yet')).toBeVisible();
  });

  await test.step('create the venue', async () => {
    await page.getByRole('tab', { name: 'Profile' }).click();
    await press(page, /^Open a venue/);
    await field(page, 'Venue name').fill(name);
    await field(page, 'Address').fill('1 Elm Street');
    await press(page, 'Create venue');
    await expect(page.getByText(/^Enter a latitude and a longitude/).first()).toBeVisible();
    await page.getByLabel('Position of the venue').click();
    await expect(field(page, 'Coordinates')).toHaveValue(new RegExp(`^${Math.trunc(city.lat)}\\.`));
    await expectAccessible(page);
    await press(page, 'Create venue');
  });

  await test.step('follow the checklist', async () => {
    await expect(page.getByRole('button', { name: 'Submit for review' })).toBeDisabled();
    await press(page, /^Opening hours/);
    await press(page, 'Open every night');
    await press(page, 'Save hours');
    await press(page, /^Tables/);
    await press(page, 'Add a table');
    await press(page, 'Save');
    await expect(page.getByText(/^Floorplan saved/)).toBeVisible();
    await press(page, 'Open navigation');
    await press(page, 'Get published');
    await press(page, 'Submit for review');
    await expect(page.getByText('Waiting for review')).toBeVisible();
  });

  await test.step('publish it as a platform admin', async () => {
    const tablet = await newDevice({ viewport: TABLET });
    await signIn(tablet, await aPlatformAdmin());
    await tablet.goto('/admin');
    await field(tablet, 'Venue or area').fill(name);
    await press(tablet, new RegExp(`^${name}`));
    await expect(tablet.getByText('1 Elm Street')).toBeVisible();
    await expectAccessible(tablet);
    await press(tablet, 'Publish');
    await expect(page.getByText('You are live')).toBeVisible();
  });

  await press(page, 'Open navigation');
  await press(page, 'Back to guest app');
  await page.getByRole('tab', { name: 'Discover' }).click();
  await expect(page.getByRole('button', { name }).or(page.getByRole('link', { name })).first()).toBeVisible();
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.locator('.leaflet-container').getByRole('button', { name })).toBeVisible();
});

test.describe('on a tablet', () => {
  test.use({
    viewport: TABLET,
    permissions: ['geolocation'],
    geolocation: { latitude: 41.8925, longitude: -87.634 },
  });

  test('settings keep what was typed, protect bookings, and end in closing for good', async ({
    page,
    context,
  }) => {
    const venue = await aVenue({ tables: 2 });
    const early = await aBooking(venue, { arriveTime: '22:00' });
    await aBooking(venue, { table: venue.tables[1], arriveTime: '23:30' });
    const saved = () => readDoc<Venue>(`venues/${venue.id}`);
    await signIn(page, venue.admin);
    await page.goto(`/ops/${venue.id}/settings`);

    await test.step('profile', async () => {
      await press(page, 'Use my location');
      await expect(field(page, 'Coordinates')).toHaveValue('41.8925, -87.634');
      await press(page, 'Staff');
      await press(page, 'Keep editing');
      await press(page, 'Save profile');
      await expect(page.getByText('Saved the profile')).toBeVisible();
      expect(await saved()).toMatchObject({ lat: 41.8925, lng: -87.634 });
    });

    await test.step('booking terms', async () => {
      await press(page, /^Booking terms/);
      await field(page, 'Tax').fill('8,25 %');
      await field(page, 'Booking window').fill('400');
      await press(page, 'Save booking terms');
      await expect(page.getByText('Enter a whole number from 0 to 365 days.')).toBeVisible();
      await field(page, 'Booking window').fill('60');
      await context.setOffline(true);
      await press(page, 'Save booking terms');
      await expect(page.getByRole('alert')).toContainText("You're offline");
      await context.setOffline(false);
      await expect(page.getByText('Back online')).toBeVisible();
      await press(page, 'Save booking terms');
      await expect(page.getByText('Saved the booking terms')).toBeVisible();
      expect(await saved()).toMatchObject({ taxPercent: 8.25, bookingWindowDays: 60 });
    });

    await test.step('photos', async () => {
      await press(page, /^Photos/);
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Add photos')]);
      await chooser.setFiles([await aPicture('purple'), await aPicture('teal')]);
      await expect.poll(async () => (await saved()).photos).toHaveLength(2);
      const [, teal] = (await saved()).photos;
      await press(page, 'Move photo 2 earlier');
      await expect(page.getByRole('img', { name: 'Photo 1' }).last()).toHaveAttribute(
        'src',
        new RegExp(`${teal}`),
      );
      await press(page, 'Remove photo 2');
      await press(page, 'Remove photo');
      await expect.poll(async () => (await saved()).photos).toEqual([teal]);
    });

    await test.step('hours', async () => {
      await press(page, /^Opening hours/);
      await field(page, 'Saturday opens').fill('11pm');
      await expectAccessible(page);
      await press(page, 'Save hours');
      await field(page, 'Reason for cancelling').fill('We open later now');
      await press(page, 'Cancel 1 booking and refund $100');
      await expect(page.getByText('Saved the hours')).toBeVisible();
      expect(await readDoc<Reservation>(`reservations/${early.id}`)).toMatchObject({ status: 'cancelled' });
    });

    await press(page, /^Payouts/);
    await expect(page.getByRole('group', { name: 'Owed to you: $100.00' })).toBeVisible();
    await press(page, /^Close the venue/);
    await press(page, 'Close for good');
    await press(page, 'Close and refund everyone');
    await expect(page.getByText('Give a reason.')).toBeVisible();
    await field(page, 'What to tell guests').fill('The lease has ended');
    await press(page, 'Close and refund everyone');
    await expect(page.getByText('Closed for good')).toBeVisible();
    await expect(page.getByRole('group', { name: 'Refunded: $200.00' })).toBeVisible();
  });
});
