// The operator's command, `npm run platform-admin`. It is not deployed: no call can make a platform admin.
import { parseArgs } from 'node:util';
import { parseContact } from '@banquette/core/auth/contact';
import { initializeApp } from 'firebase-admin/app';
import { userIdOf } from '../auth/accounts';
import { accountOf } from '../kernel/collections';
import type { Context } from '../kernel/context';
import { transact } from '../kernel/transact';

const USAGE = 'Usage: npm run platform-admin -- --project <Firebase project id> [--revoke] <e-mail or phone>';

const context: Context = {
  services: { clock: Date, mail: null, sms: null, payments: null },
  reactions: [],
  payables: {},
};

async function run(): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, revoke: { type: 'boolean', default: false } },
  });
  if (!values.project || positionals.length === 0) throw new Error(USAGE);
  const contact = parseContact(positionals.join(' '));
  if (!contact.ok) throw new Error(contact.message);

  initializeApp({ projectId: values.project });
  await transact(context, async (work) => {
    const userId = await userIdOf(work, contact.value);
    if (!userId) throw new Error(`${contact.value} has no account. Sign up in the app first.`);
    await work.need(accountOf(userId));
    work.update(accountOf(userId), { isPlatformAdmin: !values.revoke });
  });
  return `${contact.value} is ${values.revoke ? 'no longer' : 'now'} a platform admin.`;
}

run().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
