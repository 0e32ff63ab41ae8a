import '../functions/src/environment';
import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { createAccount } from '../../functions/src/auth/accounts';
import { createContext } from '../../functions/src/createFunctions';
import { accountOf } from '../../functions/src/kernel/collections';
import type { Context } from '../../functions/src/kernel/context';
import { transact } from '../../functions/src/kernel/transact';
import { standIns } from '../functions/src/services';
import { callDev } from '../run/functions';
import { seedEvents } from './events';
import { seedHistory } from './history';
import { demoLogins, demoOwner, type DemoLogin } from './logins';
import { seedMenus } from './menu';
import { seedRecords } from './records';
import { regulars } from './regulars';
import { seedSocial } from './social';
import { seedVenues } from './venues';

/** The emulator starts a process for each call that finds none idle, so a few at once warm that many. */
function warmWorkers(): Promise<unknown> {
  return Promise.all([1, 2, 3].map(() => callDev('devMessages')));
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
  const history = await seedHistory(context, venues);
  await Promise.all([seedSocial(context, history), seedRecords(context, history)]);
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { empty: { type: 'boolean' } } });
  initializeApp();
  const context = createContext(standIns);
  await Promise.all([
    values.empty ? seedLogins(context, [demoLogins.platformAdmin]) : seedDemo(context),
    warmWorkers(),
  ]);
}

void main();
