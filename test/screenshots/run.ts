import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { runCommand } from '../../dev/run/processes';
import { ROOT } from '../../dev/run/settings';
import { seed } from '../../dev/run/stack';
import { prepareStack } from '../run/stack';
import { docExists } from '../support';
import { contextOptions, launchOptions } from '../support/chromium';
import { SCREENS, urlOf } from '../support/routes';
import { settled } from '../support/settled';
import { signIn } from '../support/sign-in';
import { makeWorld } from '../support/world';
import { demoWorld } from './demo';

const FADE_MS = 800;

const { values, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: 'string', multiple: true, default: ['390x844', '1194x834'] },
    awkward: { type: 'boolean', default: false },
  },
});

async function chosenWorld() {
  if (values.awkward) return makeWorld().then(({ uid, ids }) => ({ uidFor: () => uid, ids }));
  if (!(await docExists('venues/ember-room'))) await seed('demo');
  return demoWorld();
}

runCommand(async () => {
  await prepareStack({ browser: true });
  const { uidFor, ids } = await chosenWorld();
  const routes = SCREENS.filter(
    (route) => filters.length === 0 || filters.some((text) => route.includes(text)),
  );
  const browser = await chromium.launch(launchOptions());

  async function photograph(size: string) {
    const [width, height] = size.split('x').map(Number);
    const folder = path.join(ROOT, 'screenshots', `${values.awkward ? 'awkward-' : ''}${size}`);
    const pages = new Map();
    for (const route of routes) {
      const uid = route === '/sign-in' ? null : uidFor(route);
      if (!pages.has(uid)) {
        pages.set(uid, await browser.newPage({ ...contextOptions, viewport: { width, height } }));
        if (uid) await signIn(pages.get(uid), { uid });
      }
      const page = pages.get(uid);
      await page.goto(urlOf(route, ids));
      await settled(page);
      await page.waitForTimeout(FADE_MS);
      const name =
        route
          .replace(/\/\[\w+\]|\+/g, '')
          .slice(1)
          .replaceAll('/', '-') || 'discover';
      await page.screenshot({ path: path.join(folder, `${name}.png`) });
    }
    console.log(`${routes.length} screens are in ${path.relative(ROOT, folder)}`);
  }
  await Promise.all(values.size.map(photograph));
  await browser.close();
});
