import type { Page } from '@playwright/test';
import { aMember, aPerson, setClock, sweep } from '../support';
import {
  button,
  expect,
  expectAccessible,
  figure,
  loseAnswersOf,
  PHONE,
  signIn,
  TABLET,
  test,
} from '../support/browser';
import { aSeatedParty, readOrders } from '../support/tabs';

async function add(page: Page, ...items: string[]) {
  for (const item of items) await button(page, `Add ${item}`).click();
}

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET });

  test('acceptance check 9: an order of 350.00 on a 500.00 minimum leaves a balance of 150.00', async ({
    page,
  }) => {
    const { venue } = await aSeatedParty();
    await signIn(page, await aMember(venue, 'staff'));
    await page.goto(`/ops/${venue.id}/orders`);
    await button(page, 'Table T1').click();
    await add(page, 'Vodka', 'Mixers', 'Mixers');
    await button(page, 'Send $350').click();

    await expect(figure(page, 'Balance due: $150.00')).toBeVisible();
    await expect(figure(page, 'To collect: $400.00')).toBeVisible();
    await page.reload();
    await expect(figure(page, '2 × Mixers: $50.00')).toBeVisible();
    await expect(page.getByRole('button', { name: /Void or comp|Refund deposit/ })).toHaveCount(0);
    await expectAccessible(page);
  });

  test('a friend watches the tab through a comp, a refund and settling after close @group', async ({
    page,
    newDevice,
  }) => {
    const { venue, booking, reservationId } = await aSeatedParty();
    const friend = await aPerson();
    const { inviteToken } = await booking.host.call('createInvite', { reservationId });
    await friend.call('answerInvite', { inviteToken, rsvp: 'joined' });
    const phone = await newDevice({ viewport: PHONE });
    await Promise.all([signIn(phone, friend), signIn(page, venue.admin)]);
    await Promise.all([
      phone.goto(`/reservation/${reservationId}`),
      page.goto(`/ops/${venue.id}/orders?reservation=${reservationId}`),
    ]);

    await add(page, 'Vodka', 'Mixers');
    await button(page, 'Send $325').click();
    await expect(figure(phone, 'Left to the minimum: $175.00')).toBeVisible();
    await expect(figure(phone, 'Each: $100.00')).toBeVisible();
    await button(phone, 'Fewer people paying').click();
    await expect(figure(phone, 'Each: $133.34')).toBeVisible();
    await expect(phone.getByText('2 of you pay $133.33')).toBeVisible();

    await button(page, 'Void or comp Mixers').click();
    await page.getByRole('tab', { name: 'Comp' }).click();
    await button(page, 'Comp $25.00').click();
    await expect(page.getByText('Give a reason.')).toBeVisible();
    await page.getByLabel('Reason').fill('Birthday');
    await button(page, 'Comp $25.00').click();
    await expect(figure(phone, '1 × Mixers: On the house')).toBeVisible();

    await button(page, 'Refund deposit').click();
    await page.getByLabel('Amount').fill('40');
    await page.getByLabel('Reason').fill('The table was not ready');
    await page.getByRole('button', { name: 'Refund', exact: true }).click();
    await expect(figure(phone, 'To pay at the table: $440.00')).toBeVisible();

    await setClock('2027-01-17T04:10-06:00');
    await sweep();
    await page.goto(`/ops/${venue.id}/orders`);
    await button(page, 'Open last night').click();
    await button(page, 'Table T1').click();
    await button(page, 'Settle $440.00').click();
    await button(page, 'Cash').click();
    await button(page, 'Record payment').click();
    await expect(figure(page, 'To collect: $0.00, settled')).toBeVisible();
    await expect(phone.getByRole('heading', { name: 'Receipt' })).toBeVisible();
    await expect(figure(phone, 'Paid in cash: -$440.00')).toBeVisible();
    await expectAccessible(phone);
  });
});

test('an order counts once when the connection drops in the middle and Send is double-tapped', async ({
  page,
  context,
}) => {
  const { venue, reservationId } = await aSeatedParty();
  await signIn(page, venue.admin);
  await page.goto(`/ops/${venue.id}/orders`);
  await button(page, 'Table T1').click();
  await add(page, 'Vodka');

  await loseAnswersOf(page, 'placeOrder');
  await button(page, 'Send $300').dblclick();
  await expect(page.getByText('Not confirmed')).toBeVisible();
  await page.unroute('**/placeOrder');

  await context.setOffline(true);
  await button(page, 'Send again').click();
  await expect(button(page, 'Add Mixers')).toBeDisabled();
  await context.setOffline(false);
  await expect(page.getByText("You're offline")).toHaveCount(0);
  await button(page, 'Send again').dblclick();
  await expect(page.getByText('Order sent')).toBeVisible();
  expect(await readOrders(reservationId)).toHaveLength(1);

  // The same items, asked for again, are a new order.
  await add(page, 'Vodka');
  await button(page, 'Send $300').dblclick();
  await expect(button(page, 'Settle $500.00')).toBeVisible();
  expect(await readOrders(reservationId)).toHaveLength(2);

  await page.goBack();
  await expect(button(page, '$600 ordered')).toBeVisible();
});
