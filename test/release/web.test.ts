import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { chromium } from '@playwright/test';
import sirv from 'sirv';
import { expect, onTestFinished, test } from 'vitest';
import { LOOPBACK, ROOT } from '../../dev/run/settings';
import { launchOptions } from '../support/chromium';

test('the production web build, made with no settings, opens and says what is not set up', async () => {
  const server = createServer(sirv(path.join(ROOT, 'apps/mobile/dist'), { single: true })).listen(
    0,
    LOOPBACK,
  );
  await once(server, 'listening');
  const browser = await chromium.launch(launchOptions());
  onTestFinished(() => browser.close().finally(() => server.close()));
  const [page, errors] = [await browser.newPage(), []];
  page.on('pageerror', (error) => errors.push(error));

  await page.goto(`http://${LOOPBACK}:${server.address().port}/bookings`);
  await page.getByRole('heading', { name: 'This build is not set up' }).waitFor();
  expect(await page.innerText('body')).toMatch(
    /EXPO_PUBLIC_FIREBASE_API_KEY\s+is not set.*mail or SMS.*payment/s,
  );
  expect(errors).toEqual([]);
});
