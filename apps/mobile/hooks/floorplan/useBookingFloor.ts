import type { Reservation } from '@banquette/core/booking/schema';
import { isLive, statusAt } from '@banquette/core/booking/states';
import { nearestArrival } from '@banquette/core/floorplan/habits';
import { bestFit, offersOn, type Offer } from '@banquette/core/floorplan/offers';
import { inReadingOrder } from '@banquette/core/floorplan/plan';
import type { Table } from '@banquette/core/floorplan/schema';
import { arrivalOptions, currentDate, type ArrivalOption } from '@banquette/core/nights/night';
import { datesOnSale, nightOnSale, type OffSale } from '@banquette/core/nights/on-sale';
import { MINUTE, SECOND } from '@banquette/core/shared/dates';
import type { Venue } from '@banquette/core/venues/schema';
import { useMemo, useState } from 'react';
import { useLiveQuery } from '@/hooks/shared/useLive';
import { useNow } from '@/hooks/shared/useNow';
import { useOnline } from '@/hooks/shared/useOnline';
import { useDb } from '@/hooks/shared/useServices';
import { useUserId } from '@/hooks/shared/useSession';
import { offline, unreachable, type AppError } from '@/lib/api/errors';
import { ownTablesOn } from '@/lib/api/floorplan';
import { useChoice, type Choice } from './useChoice';
import { useSlots, useTables } from './useFloor';
import { useHabits } from './useHabits';

const USUAL_PARTY = 4;

/** One venue's floor, as the guest's party sees it on the night that they picked. */
export interface BookingFloor {
  venue: Venue;
  dates: string[];
  date: string;
  offSale: OffSale | null;
  partySize: number;
  largestTable: number;
  arrivals: ArrivalOption[];
  arrival: ArrivalOption | undefined;
  tables: Table[];
  offers: Offer[];
  chosen: Offer | undefined;
  best: Offer | undefined;
  /** The guest's own hold and bookings on this night. */
  own: Reservation[];
  choose: (change: Choice) => void;
  isReady: boolean;
  reconnecting: boolean;
  error: AppError | null;
  retry: () => void;
}

export function useBookingFloor(venue: Venue): BookingFloor {
  const db = useDb();
  const userId = useUserId();
  const online = useOnline();
  const [choice, choose] = useChoice();
  const { habits, isLoading: isLearning } = useHabits(venue);

  const roughlyNow = useNow();
  const dates = useMemo(() => datesOnSale(venue, roughlyNow), [venue, roughlyNow]);
  const date = choice.date ?? dates[0] ?? currentDate(venue, roughlyNow);
  const { night, arrivals } = useMemo(
    () => ({
      night: nightOnSale(venue, date, roughlyNow),
      arrivals: arrivalOptions(venue, date, roughlyNow),
    }),
    [venue, date, roughlyNow],
  );

  const stored = useTables(venue.id);
  const slots = useSlots(venue.id, date);
  const mine = useLiveQuery(
    ['ownTables', venue.id, date],
    userId ? ownTablesOn(db, userId, venue.id, date) : null,
  );
  // A hold ends by the clock, with no write to listen for.
  const now = useNow(slots.data?.some((slot) => slot.state === 'held') ? SECOND : MINUTE);

  // The last colours outlive a lost connection, but a copy from an earlier visit shows no table as free.
  const [confirmedDate, setConfirmedDate] = useState<string | null>(null);
  if (slots.isLive && confirmedDate !== date) setConfirmedDate(date);
  const isReady = confirmedDate === date && !!slots.data && !!stored.data && !isLearning;
  const reconnecting = slots.reconnecting || stored.reconnecting;
  const outage = online ? unreachable : offline;

  const tables = useMemo(
    () => inReadingOrder(stored.data?.filter((table) => table.active) ?? []),
    [stored.data],
  );
  const largestTable = Math.max(1, ...tables.map((table) => table.capacity));
  const partySize =
    choice.party ?? Math.min(habits.partySize ?? USUAL_PARTY, stored.data ? largestTable : Infinity);

  const own = mine.data?.filter((booking) => isLive(statusAt(booking, now))) ?? [];
  const ownHold = own.find((booking) => booking.status === 'held');
  const othersSlots = slots.data?.filter((slot) => slot.claim !== ownHold?.claim) ?? [];
  const offSale = typeof night === 'string' ? night : null;
  const offers = isReady && !offSale ? offersOn(tables, othersSlots, { date, partySize }, now) : [];

  return {
    venue,
    dates,
    date,
    offSale,
    partySize,
    largestTable,
    arrivals,
    arrival: nearestArrival(arrivals, choice.time ?? habits.arriveTime),
    tables,
    offers,
    chosen: offers.find(({ table }) => table.id === choice.table),
    best: bestFit(offers, partySize, habits),
    own,
    // Picking a table also fixes the night and party on screen, which signing in must not change.
    choose: (change) => choose(change.table ? { date, party: partySize, ...change } : change),
    isReady,
    reconnecting,
    error: stored.error ?? slots.error ?? (reconnecting && !isReady ? outage() : null),
    retry: () => [stored, slots].forEach((query) => query.retry()),
  };
}
