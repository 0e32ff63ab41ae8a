import type { Page } from '@playwright/test';
import { adminAuth } from './admin';

interface DevWindow {
  banquetteDev?: { signIn(token: string): Promise<unknown> };
}

/** Signs the browser in with no typing, through the dev entry. The session survives `page.goto`. */
export async function signIn(page: Page, person: { uid: string }) {
  if (page.url() === 'about:blank') await page.goto('/legal/terms');
  await page.waitForFunction(() => (window as DevWindow).banquetteDev);
  await page.evaluate(
    async (token) => void (await (window as DevWindow).banquetteDev?.signIn(token)),
    await adminAuth.createCustomToken(person.uid),
  );
}

export async function open(page: Page, person: { uid: string }, url: string) {
  await signIn(page, person);
  await page.goto(url);
}
