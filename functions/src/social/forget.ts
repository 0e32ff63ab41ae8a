import type { Context } from '../kernel/context';
import type { Facts } from '../kernel/facts';
import { deleteAll, forEachDoc } from '../kernel/pages';
import { transact } from '../kernel/transact';
import { voidScores } from './cityRanking';
import { activity, blocks, bookmarks, follows } from './store';

export async function forgetPerson({ userId }: Facts['accountDeleted'], context: Context): Promise<void> {
  await Promise.all([
    deleteAll(follows().where('followerId', '==', userId)),
    deleteAll(follows().where('followeeId', '==', userId)),
    deleteAll(blocks().where('blockerId', '==', userId)),
    deleteAll(blocks().where('blockedId', '==', userId)),
    deleteAll(bookmarks().where('userId', '==', userId)),
    forEachDoc(activity().where('actorId', '==', userId), (doc) =>
      transact(context, async (work) => {
        work.delete(doc.ref);
        voidScores(work, doc.data().city);
      }),
    ),
  ]);
}
