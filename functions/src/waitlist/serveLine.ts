import { isLiveHold } from '@banquette/core/booking/states';
import { nearestArrival } from '@banquette/core/floorplan/habits';
import { arrivalOptions } from '@banquette/core/nights/night';
import { nightOnSale } from '@banquette/core/nights/on-sale';
import { dealTables, fits } from '@banquette/core/waitlist/line';
import { MAX_IN_LINE, type Line, type WaitlistEntry } from '@banquette/core/waitlist/schema';
import { lastHolds, placeHold } from '../booking/holds';
import { readFloor } from '../floorplan/floor';
import { reservations } from '../kernel/collections';
import type { Context } from '../kernel/context';
import { randomId } from '../kernel/ids';
import { transact } from '../kernel/transact';
import type { Work } from '../kernel/work';
import { notify } from '../notifications/notify';
import { entries, lineRef, type NightKey } from './collections';
import { freeAmong } from './freeTables';
import { offerNotice } from './offerNotice';

/** Entries change only together with their line, so writing the line proves that these were current. */
async function guestsIn({ venueId, date, places }: Line): Promise<WaitlistEntry[]> {
  const query = entries().where('venueId', '==', venueId).where('date', '==', date).limit(MAX_IN_LINE);
  const byClaim = new Map((await query.get()).docs.map((doc) => [doc.data().claim, doc.data()]));
  return places.flatMap(({ claim }) => byClaim.get(claim) ?? []);
}

async function atCheckout(work: Work, guests: WaitlistEntry[]): Promise<WaitlistEntry[]> {
  const latest = await work.peek(...guests.map(({ userId }) => lastHolds().doc(userId)));
  const holds = await work.peek(...latest.flatMap((last) => (last ? [reservations().doc(last.id)] : [])));
  return guests.filter(({ userId }) =>
    holds.some((hold) => hold?.hostId === userId && isLiveHold(hold, work.now)),
  );
}

/**
 * Holds each free table for the first guest in line whom it fits. A guest who is at Checkout for another table
 * is passed over and keeps their place; the claims of those are returned.
 */
export function serveLine(context: Context, key: NightKey): Promise<string[]> {
  return transact(context, async (work) => {
    const { venueId, date } = key;
    const [line] = await work.peek(lineRef(key));
    if (!line) return [];
    const [{ venue, floor }, guests] = await Promise.all([readFloor(work, venueId), guestsIn(line)]);

    const night = nightOnSale(venue, date, work.now);
    if (typeof night === 'string') {
      for (const { id } of guests) work.delete(entries().doc(id));
      work.delete(lineRef(key));
      return [];
    }

    const wanted = floor.filter((table) => guests.some((guest) => fits(guest, table, date)));
    const free = await freeAmong(work, wanted, date);
    const hopeful = guests.filter((guest) => free.some((table) => fits(guest, table, date)));
    const busy = await atCheckout(work, hopeful);
    const deals = dealTables(
      hopeful.filter((guest) => !busy.includes(guest)),
      free,
      date,
    );

    const arrivals = arrivalOptions(venue, date, work.now);
    for (const { guest, table } of deals) {
      const hold = await placeHold(work, {
        id: `${venueId}_${randomId()}`,
        source: 'waitlist',
        hostId: guest.userId,
        hostName: guest.guestName,
        venue,
        table,
        night,
        partySize: guest.partySize,
        arriveAt: nearestArrival(arrivals, guest.arriveTime)?.at ?? night.opensAt,
      });
      work.delete(entries().doc(guest.id));
      await notify(work, [guest.userId], offerNotice(hold));
    }

    const places = line.places.filter(({ claim }) => !deals.some(({ guest }) => guest.claim === claim));
    // While someone is passed over, every sweep looks whether they have left Checkout.
    const dueAt = busy.length > 0 ? 0 : night.closesAt;
    if (places.length === 0) work.delete(lineRef(key));
    else if (deals.length > 0 || dueAt !== line.dueAt) work.update(lineRef(key), { places, dueAt });
    return busy.map(({ claim }) => claim);
  });
}
