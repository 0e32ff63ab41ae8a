import type { Page } from '@playwright/test';
import { button, expect } from './browser';
import { lastCode } from './people';

export async function askForCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await button(page, 'Send me a code').click();
  await expect(page.getByLabel('Six-digit code')).toBeFocused();
  return lastCode(email);
}

export async function finishSignUp(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await page.getByRole('checkbox').click();
  await button(page, 'Create my account').click();
}
