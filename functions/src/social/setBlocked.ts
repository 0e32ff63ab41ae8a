import { pairId } from '@banquette/core/social/schema';
import { users } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import { blocks, follows } from './store';

export const setBlocked: Handler<'setBlocked'> = ({ userId: blockedId, blocked }, call) =>
  transact(call, async (work) => {
    const blockerId = call.userId;
    if (blockedId === blockerId)
      refuse('invalid-input', { field: 'userId', message: 'You cannot block yourself.' });
    const ref = blocks().doc(pairId(blockerId, blockedId));
    await work.need(users().doc(blockedId));
    if (blocked) {
      work.set(ref, { blockerId, blockedId, createdAt: work.now });
      work.delete(follows().doc(pairId(blockerId, blockedId)));
      work.delete(follows().doc(pairId(blockedId, blockerId)));
    } else work.delete(ref);
    return {};
  });
