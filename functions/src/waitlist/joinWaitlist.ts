import { nightOnSale } from '@banquette/core/nights/on-sale';
import { HOUR } from '@banquette/core/shared/dates';
import { cardOf } from '@banquette/core/venues/schema';
import { entryId, fits, placeOf } from '@banquette/core/waitlist/line';
import { MAX_IN_LINE, MAX_LINES_PER_GUEST } from '@banquette/core/waitlist/schema';
import { readFloor } from '../floorplan/floor';
import type { Handler } from '../kernel/feature';
import { randomId } from '../kernel/ids';
import { limitRate } from '../kernel/rateLimit';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import { entries, lineRef } from './collections';
import { freeAmong } from './freeTables';

const JOIN_RATE = { max: 60, perMs: HOUR };

export const joinWaitlist: Handler<'joinWaitlist'> = ({ venueId, date, arriveTime, ...wish }, call) =>
  transact(call, async (work) => {
    const { userId } = call;
    await limitRate(work, 'joinWaitlist', userId, JOIN_RATE);
    const { venue, floor } = await readFloor(work, venueId);
    const night = nightOnSale(venue, date, work.now);
    if (typeof night === 'string') refuse(night);

    const fitting = floor.filter((table) => fits(wish, table, date));
    if (fitting.length === 0) refuse('no-table-fits');
    if ((await freeAmong(work, fitting, date)).length > 0) refuse('table-is-free');

    const id = entryId(venueId, date, userId);
    const { size } = await entries().where('userId', '==', userId).select().limit(MAX_LINES_PER_GUEST).get();
    const [line, before] = await work.peek(lineRef({ venueId, date }), entries().doc(id));
    if (!before && size === MAX_LINES_PER_GUEST) refuse('too-many-waitlists');

    const claim = before?.claim ?? randomId();
    const places = [...(line?.places ?? [])];
    const place = placeOf(line, claim) ?? places.length + 1;
    if (place > MAX_IN_LINE) refuse('waitlist-full');
    places[place - 1] = { ...wish, claim };

    // Due at once: a table that came free during this transaction found nobody to go to.
    work.set(lineRef({ venueId, date }), { venueId, date, places, dueAt: 0 });
    work.set(entries().doc(id), {
      ...wish,
      id,
      venueId,
      venue: cardOf(venue),
      currency: venue.currency,
      date,
      userId,
      guestName: call.user.displayName,
      arriveTime: arriveTime ?? null,
      claim,
      createdAt: before?.createdAt ?? work.now,
    });
    return { place };
  });
