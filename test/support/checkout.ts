import type { Page } from '@playwright/test';

export const payButton = (page: Page) => page.getByRole('button', { name: /^Pay \S+$/ });
export const qrCode = (page: Page) => page.getByRole('img', { name: 'Check-in QR code' });

/** Pays on Checkout with one of the payment sheet's test cards. */
export async function payWith(page: Page, card = 'Succeeds') {
  await payButton(page).click();
  await page.getByRole('button', { name: card, exact: true }).click();
  await page.getByRole('button', { name: /by card$/ }).click();
}
