import { hasEnded } from '@banquette/core/events/draft';
import { formatCount } from '@banquette/core/shared/format';
import { audit } from '../audit/record';
import { events } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import type { Work } from '../kernel/work';
import { stockRef } from '../tickets/stock';

/** Sales stop with this commit, since the stock goes too. The refunds follow from the fact. */
export async function callOff(work: Work, eventId: string, actorId: string | null): Promise<void> {
  const [event, stock] = await work.peek(events().doc(eventId), stockRef(eventId));
  if (!event) return;
  const sold = stock?.sold ?? 0;
  if (sold > 0 && hasEnded(event, work.now)) refuse('event-on-record');

  work.delete(events().doc(eventId));
  work.delete(stockRef(eventId));
  work.emit({ kind: 'eventChanged', eventId });
  if (sold > 0) {
    const what = `Called off ${event.title} and refunded ${formatCount(sold, 'ticket')}`;
    audit(work, event.venueId, { actorId, topic: 'money', what });
  }
}

export const deleteEvent: Handler<'deleteEvent'> = async ({ eventId }, call) => {
  await transact(call, (work) => callOff(work, eventId, call.userId));
  return {};
};
