import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, signIn, TABLET, test } from '../support/browser';
import { aSeatedParty } from '../support/tabs';

test.use({ viewport: TABLET });

test('a manager reads the week in figures and a chart, exports it, and finds zeros the week before', async ({
  page,
}) => {
  const { venue, reservationId, vodka } = await aSeatedParty();
  await venue.admin.call('placeOrder', { reservationId, items: [{ menuItemId: vodka.id, qty: 2 }] });
  await signIn(page, venue.admin);
  await page.goto(`/ops/${venue.id}/analytics`);
  await expect(page.getByRole('group', { name: 'Revenue: $600, Up from $0' })).toBeVisible();
  await page.getByRole('tab', { name: 'Week', exact: true }).click();
  await expect(page.getByRole('group', { name: 'Vodka · 2 sold: $600' })).toBeVisible();

  await page.getByRole('button', { name: 'Covers' }).click();
  await expect(page.getByRole('status').filter({ hasText: 'Sat 16 Jan' })).toContainText('4');
  await page.getByRole('img', { name: 'Chart of covers by night' }).click({ position: { x: 60, y: 100 } });
  await expect(page.getByRole('status').filter({ hasText: 'Sun 10 Jan' })).toContainText('No change');
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  await page.getByRole('button', { name: 'A row for each item ordered' }).click();
  expect((await download).suggestedFilename()).toBe('orders-2027-01-10-to-2027-01-16.csv');
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /^\ufeffNight,.*\r\n.*Vodka,2,0,0,USD,300.00,600.00/,
  );

  await page.getByRole('button', { name: 'Period before' }).click();
  await expect(page).toHaveURL(/from=2027-01-03/);
  await page.reload();
  await expect(page.getByRole('group', { name: 'Revenue: $0, No change' })).toBeVisible();
  await expect(page.getByText('Nothing to chart')).toBeVisible();
});
