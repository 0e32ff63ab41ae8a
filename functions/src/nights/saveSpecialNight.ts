import { currentDate, hoursOn } from '@banquette/core/nights/night';
import { datesAhead, MAX_SPECIAL_NIGHTS, overlapsNeighbours, withDate } from '@banquette/core/nights/special';
import { formatDate, formatHours } from '@banquette/core/shared/format';
import { audit } from '../audit/record';
import { bookingsOn } from '../floorplan/bookings';
import { venues } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import { reschedule } from './reschedule';

export const saveSpecialNight: Handler<'saveSpecialNight'> = ({ venueId, date, special, refund }, call) =>
  transact(call, async (work) => {
    const venue = await work.need(venues().doc(venueId));
    const today = currentDate(venue, work.now);
    if (date < today) refuse('date-past');

    const specialNights = withDate(venue.specialNights, date, special, today);
    const schedule = { ...venue, specialNights };
    if (datesAhead(specialNights, today).length > MAX_SPECIAL_NIGHTS) refuse('too-many-special-nights');
    if (overlapsNeighbours(schedule, date)) refuse('nights-overlap');

    await reschedule(work, await bookingsOn(work, venueId, date), schedule, { actorId: call.userId, refund });
    work.update(venues().doc(venueId), { specialNights });
    work.emit({ kind: 'venueChanged', venueId });
    const hours = hoursOn(schedule, date);
    audit(work, venueId, {
      actorId: call.userId,
      topic: 'venue',
      what: hours ? `Set ${formatDate(date)} to ${formatHours(hours)}` : `Closed on ${formatDate(date)}`,
    });
    return {};
  });
