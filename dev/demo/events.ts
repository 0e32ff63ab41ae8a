import { draftEvent } from '@banquette/core/events/draft';
import type { VenueEvent } from '@banquette/core/events/schema';
import { bookableDates, hoursOn } from '@banquette/core/nights/night';
import { HOUR } from '@banquette/core/shared/dates';
import { newStock } from '@banquette/core/tickets/stock';
import { events, users } from '../../functions/src/kernel/collections';
import type { Context } from '../../functions/src/kernel/context';
import { derivedId } from '../../functions/src/kernel/ids';
import { transact } from '../../functions/src/kernel/transact';
import { confirmPayment } from '../../functions/src/payments/confirmPayment';
import { startPayment } from '../../functions/src/payments/startPayment';
import { holdTickets } from '../../functions/src/tickets/holdTickets';
import { stockRef } from '../../functions/src/tickets/stock';
import { bills, type Bill } from './event-bills';
import { demoPhoto } from './photos';
import { regulars } from './regulars';
import type { DemoVenue } from './venues';

const ORDER_SIZES = [4, 2, 6, 3, 5, 4];

/** Through the real calls, so that every ticket has a code and a payment that can be refunded. */
async function sell(context: Context, event: VenueEvent, sold: number): Promise<void> {
  let left = sold;
  for (const [index, { userId }] of regulars.entries()) {
    const qty = Math.min(ORDER_SIZES[index] ?? 2, left);
    const user = (await users().doc(userId).get()).data();
    if (qty === 0 || !user) return;
    const call = { ...context, now: context.services.clock.now(), userId, user, role: null, firstRead: [] };
    const { ticketId } = await holdTickets({ eventId: event.id, qty }, call);
    const { paymentId } = await startPayment({ ticketId }, call);
    await confirmPayment({ paymentId, methodToken: 'test_ok' }, call);
    left -= qty;
  }
}

async function seedEvent(context: Context, { venue, palette }: DemoVenue, bill: Bill): Promise<VenueEvent> {
  const { title, description, lineup, scene, dollars } = bill;
  const now = context.services.clock.now();
  // An hour ahead, so that the night cannot close while its tickets are being sold.
  const date = bookableDates(venue, now + HOUR)[bill.night];
  const hours = date && hoursOn(venue, date);
  if (!date || !hours) throw new Error(`${venue.name} has no open night for ${title}.`);

  const flyerUrl = await demoPhoto(context, {
    seed: title,
    palette,
    ...(scene ? { scene } : { title, lineup }),
  });
  const details = {
    title,
    description,
    lineup,
    flyerUrl,
    date,
    startTime: hours.open,
    endTime: hours.close,
    ticketPriceCents: dollars === null ? null : dollars * 100,
    ticketCap: bill.cap,
    featured: scene !== undefined,
  };
  const event = draftEvent(`${venue.id}_${derivedId(title)}`, venue, details, now);
  await transact(context, async (work) => {
    work.set(events().doc(event.id), event);
    work.set(stockRef(event.id), newStock(event));
  });
  return event;
}

export async function seedEvents(context: Context, venues: DemoVenue[]): Promise<void> {
  const billsAt = new Map(Object.entries(bills));
  const seeded = await Promise.all(
    venues.flatMap((demo) =>
      (billsAt.get(demo.venue.id) ?? []).map(async (bill) => ({
        event: await seedEvent(context, demo, bill),
        sold: bill.sold ?? 0,
      })),
    ),
  );
  // One event after another, because a buyer's new hold releases their last.
  for (const { event, sold } of seeded) await sell(context, event, sold);
}
