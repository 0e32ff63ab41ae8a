import { entryId } from '@banquette/core/waitlist/line';
import type { Context } from '../kernel/context';
import { transact } from '../kernel/transact';
import { entries, lineRef, type NightKey } from './collections';

/** Takes a guest out of a line, unless they joined it after `joinedBy`. */
export function leaveLine(
  context: Context,
  key: NightKey,
  userId: string,
  joinedBy = Infinity,
): Promise<void> {
  return transact(context, async (work) => {
    const ref = entries().doc(entryId(key.venueId, key.date, userId));
    const [line, entry] = await work.peek(lineRef(key), ref);
    if (!entry || entry.createdAt > joinedBy) return;

    work.delete(ref);
    const places = line?.places.filter(({ claim }) => claim !== entry.claim) ?? [];
    if (places.length > 0) work.update(lineRef(key), { places });
    else work.delete(lineRef(key));
  });
}
