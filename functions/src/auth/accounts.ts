import type { Contact } from '@banquette/core/auth/contact';
import type { User } from '@banquette/core/people/schema';
import { searchTokens } from '@banquette/core/shared/text';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import { accountOf, collection, users } from '../kernel/collections';
import { derivedId } from '../kernel/ids';
import { deleteAll } from '../kernel/pages';
import type { Work } from '../kernel/work';

/** Who has proved each contact. Keyed by the contact's hash, so that one contact has one account. */
const contacts = (): CollectionReference<{ userId: string }> => collection('contacts');
const contactRef = (contact: string): DocumentReference<{ userId: string }> =>
  contacts().doc(derivedId(contact));

/** The account that holds a normalised contact, or null. */
export async function userIdOf(work: Work, contact: string): Promise<string | null> {
  const holder = await work.get(contactRef(contact));
  if (!holder) return null;
  // A deleted account lets go of its contacts a moment after its profile is gone.
  const [user] = await work.peek(users().doc(holder.userId));
  return user ? holder.userId : null;
}

export function claimContact(work: Work, userId: string, { kind, value }: Contact): void {
  work.set(contactRef(value), { userId });
  if (kind === 'email') work.emit({ kind: 'emailVerified', userId });
}

/** Anyone can follow anyone, so an account starts private. */
export function createAccount(
  work: Work,
  person: Pick<User, 'id' | 'displayName' | 'homeCity'>,
  contact: Contact,
): void {
  work.set(users().doc(person.id), {
    ...person,
    photoUrl: null,
    privacy: 'private',
    searchTokens: searchTokens(person.displayName),
    createdAt: work.now,
  });
  work.set(accountOf(person.id), {
    email: null,
    phone: null,
    isPlatformAdmin: false,
    [contact.kind]: contact.value,
  });
  claimContact(work, person.id, contact);
}

export function releaseContacts(userId: string): Promise<void> {
  return deleteAll(contacts().where('userId', '==', userId));
}
