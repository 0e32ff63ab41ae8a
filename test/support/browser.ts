import AxeBuilder from '@axe-core/playwright';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { setClock, START } from './clock';

export { expect };
export { launchOptions, PHONE, TABLET } from './chromium';
export { open, signIn } from './sign-in';

interface Fixtures {
  /** Uncaught errors from every page. Any that are left at the end fail the test. */
  pageErrors: Error[];
  /** Opens another device, with storage and a session of its own. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
  freshStart: void;
}

export const test = base.extend<Fixtures>({
  freshStart: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      await setClock(START);
      await provide();
    },
    { auto: true },
  ],
  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      context.on('weberror', (event) => errors.push(event.error()));
      await provide(errors);
      expect(
        errors.map((error) => error.stack || error.message),
        'Uncaught errors in the page',
      ).toEqual([]);
    },
    { auto: true },
  ],
  newDevice: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (event) => pageErrors.push(event.error()));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Fails on anything that axe rates serious or critical. It tries again, since a fade lowers contrast. */
export async function expectAccessible(page: Page) {
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
    expect(serious).toEqual([]);
  }).toPass({ timeout: 30_000 });
}

/** From now on the server does what a call asks, and its answer never arrives. */
export async function loseAnswersOf(page: Page, call: string) {
  await page.route(`**/${call}`, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
}

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

/** A tile, a line of a bill or a guest, by the words that a screen reader gives it. */
export const figure = (page: Page, name: string) => page.getByRole('group', { name });
