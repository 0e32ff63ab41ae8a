import { accountSchema, userSchema, type Account, type User } from '@banquette/core/people/schema';
import { searchTokens } from '@banquette/core/shared/text';
import { callDev } from '../../dev/run/functions';
import { derivedId } from '../../functions/src/kernel/ids';
import { adminAuth, adminDb, uniqueId } from './admin';
import { aVisitor } from './client';
import { START } from './clock';

export type PersonOptions = Partial<User & Account>;

/** Someone with an account, signed in through the real client SDK. */
export async function aPerson(options: PersonOptions = {}) {
  const { id: uid = uniqueId('person'), displayName = 'Alex Moreno' } = options;
  const user = userSchema.parse({
    id: uid,
    displayName,
    photoUrl: null,
    homeCity: 'chicago',
    privacy: 'private',
    searchTokens: searchTokens(displayName),
    createdAt: START,
    ...options,
  } satisfies User);
  const account = accountSchema.parse({
    email: `${uid}@example.com`,
    phone: null,
    isPlatformAdmin: false,
    ...options,
  } satisfies Account);

  const batch = adminDb.batch();
  batch.set(adminDb.doc(`users/${uid}`), user).set(adminDb.doc(`users/${uid}/private/account`), account);
  for (const contact of [account.email, account.phone]) {
    if (contact) batch.set(adminDb.doc(`contacts/${derivedId(contact)}`), { userId: uid });
  }

  const client = aVisitor();
  await Promise.all([adminAuth.createCustomToken(uid).then(client.signIn), batch.commit()]);
  return { ...client, uid, displayName, email: account.email ?? '' };
}

export type Person = Awaited<ReturnType<typeof aPerson>>;

export function aPlatformAdmin(options: PersonOptions = {}) {
  return aPerson({ ...options, isPlatformAdmin: true });
}

/** The sign-in code last sent to an e-mail address or phone number. */
export async function lastCode(contact: string) {
  return (await callDev<{ code: string }>('devLastCode', { contact })).code;
}
