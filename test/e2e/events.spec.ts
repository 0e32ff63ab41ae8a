import { aListedVenue, aPerson, aVenue, uniqueId } from '../support';
import { button, expect, expectAccessible, figure, open, TABLET, test } from '../support/browser';
import { payWith, qrCode } from '../support/checkout';
import { anEvent, someTickets } from '../support/events';
import { blank } from '../support/photos';

test('a manager puts on an event, and a guest finds it by its lineup, buys it out and passes the tickets on', async ({
  page,
  newDevice,
}) => {
  const venue = await aListedVenue();
  const act = uniqueId('dj').replace('-', '');
  const office = await newDevice({ viewport: TABLET });
  async function pickFlyer(buffer: Buffer) {
    const [chooser] = await Promise.all([
      office.waitForEvent('filechooser'),
      button(office, 'Add a flyer').click(),
    ]);
    await chooser.setFiles({ name: 'flyer.jpg', mimeType: 'image/jpeg', buffer });
  }
  await open(office, venue.admin, `/ops/${venue.id}/events`);
  await button(office, 'New event').click();
  await office.getByLabel('Title').fill('Afterglow');
  await office.getByLabel('Lineup').fill(`${act}\nZoë Quill`);
  await office.getByLabel('Ticket price').fill('19,99');
  await office.getByLabel('Ticket cap').fill('2');
  await pickFlyer(Buffer.from('Not a picture'));
  await expect(office.getByText('That file is not a photo')).toBeVisible();
  await pickFlyer(await blank(600, 800, 'purple').jpeg().toBuffer());
  await expect(button(office, 'Remove the flyer')).toBeVisible();
  await expectAccessible(office);
  await button(office, 'Save event').click();
  await expect(button(office, /Afterglow.*\$19.99 · 0 of 2 sold/)).toBeVisible();

  await open(page, await aPerson(), '/');
  await button(page, 'Search:').click();
  await page.getByPlaceholder('Venues, events, DJs').fill(act.toUpperCase());
  await button(page, act).click();
  await button(page, 'Get tickets').click();
  await button(page, 'More tickets').click();
  await expect(figure(page, 'Total: $39.98')).toBeVisible();
  await button(page, 'Continue').click();
  await payWith(page);
  await expect(qrCode(page)).toBeVisible();
  await expect(button(office, '2 of 2 sold')).toBeVisible();
  await button(page, 'Lineup and details').click();
  await expect(page.getByText('Every ticket is gone').last()).toBeVisible();
  await page.goBack();

  await button(page, 'Send to a friend').click();
  const friend = await newDevice();
  await open(friend, await aPerson(), await page.getByText('/transfer/').innerText());
  await button(friend, 'Claim').click();
  await expect(qrCode(friend)).toBeVisible();
  await expect(qrCode(page)).toHaveCount(0);
});

test('a ticket opens offline', async ({ page, context }) => {
  const { holder } = await someTickets(await anEvent(await aVenue()));
  await open(page, holder, '/bookings');
  await expect(button(page, 'Slow Burn')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Slow Burn').click();
  await expect(qrCode(page)).toBeVisible();
});
