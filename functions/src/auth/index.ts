import type { Feature } from '../kernel/feature';
import { releaseContacts } from './accounts';
import { addContact, requestCode, verifyCode } from './signIn';

export const auth = {
  calls: { requestCode, verifyCode, addContact },
  reactions: { accountDeleted: ({ userId }) => releaseContacts(userId) },
} satisfies Feature;
