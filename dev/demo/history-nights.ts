import { arrivalOptions, currentDate, nightOf } from '@banquette/core/nights/night';
import { addDays, weekdayOf } from '@banquette/core/shared/dates';
import { playOut, type DemoBooking, type Outing } from './history-bookings';
import { demoLogins } from './logins';
import { seededRandom, type Random } from './random';
import { regulars } from './regulars';
import { HOME_VENUE_ID, type DemoVenue } from './venues';

/** The share of tables that sell, from Sunday on. */
const DEMAND = [0.5, 0.3, 0.3, 0.45, 0.65, 0.9, 0.97];
const EARLY_ARRIVALS = 5;

/** Set by hand, so that there are always tabs to serve, parties to check in and free tables of each size. */
const HOME_TONIGHT: Record<string, Outing['fate']> = {
  S1: 'seated',
  D1: 'seated',
  L3: 'seated',
  L1: 'seated',
  D3: 'absent',
  D2: 'absent',
};

/** The guest login's own tables, by how many nights from tonight. */
const GUEST_TABLES: Record<number, string> = {
  [-19]: 'low-tide_d1',
  [-12]: 'ember-room_d4',
  [-5]: 'ember-room_d1',
  0: 'ember-room_d1',
  3: 'low-tide_m2',
};

/** Only the home venue's figures can be opened by the dev logins, so the others keep a thin past. */
function oddsOfSelling(venueId: string, date: string, nightsAhead: number): number {
  const demand = DEMAND[weekdayOf(date)] ?? 0;
  if (venueId === HOME_VENUE_ID) return nightsAhead < 0 ? demand * (1 + nightsAhead / 300) : demand * 0.4;
  if (nightsAhead < 0) return demand * 0.015;
  return nightsAhead <= 2 ? demand * 0.35 : 0;
}

function pastFate(random: Random): Outing['fate'] {
  return random.chance(0.88) ? 'seated' : random.pick(['absent', 'cancelled'] as const);
}

/** The bookings of one night, counted from tonight. */
export function bookingsOfNight(
  { venue, tables }: DemoVenue,
  nightsAhead: number,
  now: number,
): DemoBooking[] {
  const night = nightOf(venue, addDays(currentDate(venue, now), nightsAhead));
  if (!night) return [];
  const random = seededRandom(`${night.date} at ${venue.id}`);
  const odds = oddsOfSelling(venue.id, night.date, nightsAhead);
  const firstHost = random.whole(0, regulars.length - 1);

  return tables.flatMap((table, index) => {
    const isGuests = GUEST_TABLES[nightsAhead] === table.id;
    let fate: Outing['fate'] | undefined;
    if (venue.id === HOME_VENUE_ID && nightsAhead === 0) fate = HOME_TONIGHT[table.name];
    else if (isGuests) fate = nightsAhead < 0 ? 'seated' : 'absent';
    else if (random.chance(odds)) fate = nightsAhead < 0 ? pastFate(random) : 'absent';
    if (!fate) return [];

    const stillDue = fate === 'absent' && nightsAhead >= 0;
    const arrivals = arrivalOptions(venue, night.date, stillDue ? now : 0).slice(0, EARLY_ARRIVALS);
    const host = isGuests ? demoLogins.guest : regulars[(firstHost + index) % regulars.length];
    if (!host || arrivals.length === 0) return [];
    return playOut({ venue, table, night, host, fate, arriveAt: random.pick(arrivals).at }, random, now);
  });
}
