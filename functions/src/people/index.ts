import { searchTokens } from '@banquette/core/shared/text';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { users } from '../kernel/collections';
import type { Context } from '../kernel/context';
import type { Feature } from '../kernel/feature';
import { transact } from '../kernel/transact';
import { previewDeletion } from './consequences';
import { deleteAccount, forgetAccount } from './deleteAccount';

/** People write their own name, and the server the words that find it. */
function indexName(context: Context, userId: string): Promise<void> {
  return transact(context, async (work) => {
    const ref = users().doc(userId);
    const [user] = await work.peek(ref);
    if (user) work.update(ref, { searchTokens: searchTokens(user.displayName) });
  });
}

export const people = {
  calls: { previewDeletion, deleteAccount },
  reactions: { accountDeleted: forgetAccount },
  functions: (context) => ({
    profileUpdated: onDocumentUpdated({ document: 'users/{id}', retry: true }, async ({ params, data }) => {
      if (data?.before.get('displayName') !== data?.after.get('displayName'))
        await indexName(context, params.id);
    }),
  }),
} satisfies Feature;
