import type { Reservation } from '@banquette/core/booking/schema';
import type { RefundConsent } from '@banquette/core/floorplan/calls';
import { MAX_TABLES } from '@banquette/core/floorplan/schema';
import { currentDate, nightOf } from '@banquette/core/nights/night';
import { datesAhead, overlapsNeighbours } from '@banquette/core/nights/special';
import { formatDate } from '@banquette/core/shared/format';
import { describeChanges } from '@banquette/core/venues/changes';
import { fieldsToWrite } from '@banquette/core/venues/draft';
import type { Venue } from '@banquette/core/venues/schema';
import { isDeepStrictEqual } from 'node:util';
import { audit } from '../audit/record';
import { bookingsAt } from '../floorplan/bookings';
import { payments, tables, venues } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import type { Work } from '../kernel/work';
import { reschedule } from '../nights/reschedule';

async function liveBookings(work: Work, venueId: string): Promise<Reservation[]> {
  const all = await work.list(tables(venueId).limit(MAX_TABLES));
  return bookingsAt(
    work,
    all.map(({ id }) => id),
  );
}

/** A live booking fixes the currency too, since its payment or its bill is still to come. */
async function checkCurrencyIsFree(work: Work, venueId: string): Promise<void> {
  const paid = await work.list(
    payments()
      .where('venueId', '==', venueId)
      .where('status', 'in', ['pending', 'succeeded', 'refunded'])
      .limit(1),
  );
  if (paid.length > 0 || (await liveBookings(work, venueId)).length > 0)
    refuse('currency-fixed', { field: 'city' });
}

async function changeHours(
  work: Work,
  before: Venue,
  after: Venue,
  consent: { actorId: string; refund: RefundConsent | undefined },
): Promise<void> {
  const specialDates = datesAhead(after.specialNights, currentDate(before, work.now));
  const clash = specialDates.find((date) => overlapsNeighbours(after, date));
  if (clash)
    refuse('nights-overlap', { message: `Those hours run into the special night of ${formatDate(clash)}.` });

  const affected = (await liveBookings(work, after.id)).filter(
    ({ date }) => !isDeepStrictEqual(nightOf(before, date), nightOf(after, date)),
  );
  await reschedule(work, affected, after, consent);
}

export const updateVenue: Handler<'updateVenue'> = ({ venueId, refund, ...changes }, call) =>
  transact(call, async (work) => {
    const ref = venues().doc(venueId);
    const before = await work.need(ref);
    if (before.status === 'closed') refuse('closed-for-good');

    const fields = fieldsToWrite(before, changes);
    const after = { ...before, ...fields };
    const lines = describeChanges(before, after);
    if (lines.length === 0) return {};

    if (after.currency !== before.currency) await checkCurrencyIsFree(work, venueId);
    if (after.timeZone !== before.timeZone || !isDeepStrictEqual(after.hours, before.hours)) {
      await changeHours(work, before, after, { actorId: call.userId, refund });
    }

    work.update(ref, fields);
    for (const line of lines) audit(work, venueId, { actorId: call.userId, ...line });
    work.emit({ kind: 'venueChanged', venueId });
    return {};
  });
