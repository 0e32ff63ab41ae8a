import '../functions/src/environment';
import { parseArgs } from 'node:util';
import type { CallName } from '@banquette/core/contract';
import { initializeApp } from 'firebase-admin/app';
import { createAccount } from '../../functions/src/auth/accounts';
import { createContext } from '../../functions/src/createFunctions';
import { accountOf } from '../../functions/src/kernel/collections';
import type { Context } from '../../functions/src/kernel/context';
import { transact } from '../../functions/src/kernel/transact';
import { standIns } from '../functions/src/services';
import { seedEvents } from './events';
import { seedHistory } from './history';
import { demoLogins, demoOwner, type DemoLogin } from './logins';
import { seedMenus } from './menu';
import { regulars } from './regulars';
import { seedSocial } from './social';
import { seedVenues } from './venues';

const MAIN_PATH: (CallName | 'photo')[] = [
  'serverTime',
  'photo',
  'requestCode',
  'verifyCode',
  'holdTable',
  'startPayment',
  'confirmPayment',
];

/** The emulator starts a function's process on its first request, even one that it then refuses. */
async function warmMainPath(): Promise<void> {
  for (const name of MAIN_PATH) {
    const response = await fetch(`${process.env.BANQUETTE_FUNCTIONS_URL}/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: {} }),
    });
    await response.text();
  }
}

function seedLogins(context: Context, logins: Omit<DemoLogin, 'label'>[]): Promise<void> {
  return transact(context, async (work) => {
    for (const { userId, name, email } of logins) {
      createAccount(
        work,
        { id: userId, displayName: name, homeCity: 'chicago' },
        { kind: 'email', value: email },
      );
    }
    work.update(accountOf(demoLogins.platformAdmin.userId), { isPlatformAdmin: true });
  });
}

async function seedDemo(context: Context): Promise<void> {
  await seedLogins(context, [...Object.values(demoLogins), demoOwner, ...regulars]);
  const venues = await seedVenues(context);
  await seedMenus(context, venues);
  await seedEvents(context, venues);
  await seedSocial(context, await seedHistory(context, venues));
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { empty: { type: 'boolean' } } });
  initializeApp();
  const context = createContext(standIns);
  await Promise.all([
    values.empty ? seedLogins(context, [demoLogins.platformAdmin]) : seedDemo(context),
    warmMainPath(),
  ]);
}

void main();
