import type { Page } from '@playwright/test';
import { ports } from '../../dev/run/settings';
import { aPerson, aVisitor, lastCode, refusalOf } from '../support';
import { expect, expectAccessible, signIn, test } from '../support/browser';
import { anEmail } from '../support/sign-up';
import { askForCode, finishSignUp } from '../support/sign-up-screens';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');

test('a newcomer signs up by e-mail, and is still signed in after a restart with Firebase unreachable', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page).toHaveURL('/sign-in');
  await expectAccessible(page);

  const code = await askForCode(page, ` ${anEmail().toUpperCase()}`);
  await page.keyboard.type(otherThan(code));
  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired');
  await expectAccessible(page);
  await page.keyboard.type(code);

  await button(page, 'Create my account').click();
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await expect(page.getByText('Tick the box')).toBeVisible();
  await finishSignUp(page, 'Zoë Quill');
  await expect(page).toHaveURL('/');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('heading', { name: 'Zoë Quill' })).toBeVisible();

  await page.route(
    ({ port }) => port !== String(ports.app),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Zoë Quill' })).toBeVisible();
  await expect(page.getByText('Los Angeles')).toBeVisible();
});

test('a national phone number signs up, through a lost connection, and lands where it was going', async ({
  page,
}) => {
  const national = `312 5${String(Date.now()).slice(-6)}`;
  await page.goto('/account/payments');
  await page.getByLabel('Phone', { exact: true }).click();
  const field = page.getByRole('textbox', { name: 'Phone number' });
  await field.fill('312');
  await field.press('Enter');
  await expect(page.getByText('That is not a whole phone number')).toBeVisible();

  await field.fill(national);
  await page.route('**/requestCode', (route) => route.abort(), { times: 1 });
  await button(page, 'Send me a code').click();
  await button(page, 'Try again').click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  await page.getByLabel('Six-digit code').fill((await lastCode(`+1${national}`)).replace(/.../, '$& '));

  // The code is spent by the time this fails, so the retry has to go on from its token.
  await page.route(/signInWithCustomToken/, (route) => route.abort(), { times: 1 });
  await finishSignUp(page, 'Kai');
  await button(page, 'Try again').click();
  await expect(page.getByText('No payments yet')).toBeVisible();
});

test('after five wrong codes, even the right one is told to wait', async ({ page }) => {
  const [contact, guesser] = [anEmail(), aVisitor()];
  await page.goto('/sign-in');
  const code = await askForCode(page, contact);
  for (let guess = 0; guess < 5; guess++)
    await refusalOf(guesser.call('verifyCode', { contact, code: otherThan(code) }));
  await page.keyboard.type(code);
  await expect(page.getByRole('alert')).toContainText('15 minutes');
});

test('"Look around first" lasts through a reload, and the dev panel signs in', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Look around first').click();
  await expect(page).toHaveURL('/');
  await page.reload();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Sign in').click();

  await button(page, 'Dev panel').click();
  await page.getByRole('button', { name: /^Guest/ }).click();
  await expect(page).toHaveURL('/profile');
  await expect(page.getByRole('heading', { name: 'Maya Rivera' })).toBeVisible();
});

test('signing out leaves nothing of the account on the device, and the next one sees none of it', async ({
  page,
}) => {
  const [first, second] = await Promise.all([aPerson({ displayName: 'First Owner' }), aPerson()]);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await signIn(page, first);
  await page.goto('/profile');
  await expect.poll(stored).toContain(first.email);

  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(stored).not.toContain(first.uid);

  await signIn(page, second);
  await expect(page.getByText(second.email)).toBeVisible();
  await expect(page.getByText('First Owner')).toHaveCount(0);
});
