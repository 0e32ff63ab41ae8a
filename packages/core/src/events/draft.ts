import { dateOfInstant, type Schedule } from '../nights/night';
import { addDays } from '../shared/dates';
import { searchTokens } from '../shared/text';
import { instantOf, wallClockOf } from '../shared/zones';
import { cardOf, type Venue } from '../venues/schema';
import type { EventInput } from './calls';
import type { VenueEvent } from './schema';

type Times = Pick<EventInput, 'date' | 'startTime' | 'endTime'>;
type FromVenue = Pick<VenueEvent, 'published' | 'venue' | 'area' | 'genres' | 'currency' | 'searchTokens'>;

/** 00:30 on the night of the 16th is on the 17th. An end before the start is on the day after it. */
export function spanOf(
  schedule: Schedule,
  { date, startTime, endTime }: Times,
): Pick<VenueEvent, 'startsAt' | 'endsAt'> {
  const { timeZone } = schedule;
  const nextDay = addDays(date, 1);
  const startDay = dateOfInstant(schedule, instantOf(nextDay, startTime, timeZone)) === date ? nextDay : date;
  return {
    startsAt: instantOf(startDay, startTime, timeZone),
    endsAt: instantOf(endTime < startTime ? addDays(startDay, 1) : startDay, endTime, timeZone),
  };
}

export function copiedFromVenue(venue: Venue, event: Pick<VenueEvent, 'title' | 'lineup'>): FromVenue {
  return {
    published: venue.status === 'published',
    venue: cardOf(venue),
    area: venue.area,
    genres: venue.genres,
    currency: venue.currency,
    searchTokens: searchTokens(event.title, ...event.lineup, venue.name),
  };
}

export function draftEvent(id: string, venue: Venue, input: EventInput, now: number): VenueEvent {
  const { startTime, endTime, ...details } = input;
  return {
    ...details,
    ...spanOf(venue, { date: input.date, startTime, endTime }),
    ...copiedFromVenue(venue, input),
    id,
    venueId: venue.id,
    soldOut: false,
    createdAt: now,
  };
}

/** What saves an event unchanged. */
export function inputOf(event: VenueEvent): EventInput {
  const { title, description, date, lineup, flyerUrl, ticketPriceCents, ticketCap, featured } = event;
  return {
    title,
    description,
    date,
    startTime: wallClockOf(event.startsAt, event.venue.timeZone).time,
    endTime: wallClockOf(event.endsAt, event.venue.timeZone).time,
    lineup,
    flyerUrl,
    ticketPriceCents,
    ticketCap,
    featured,
  };
}

export function hasEnded({ endsAt }: Pick<VenueEvent, 'endsAt'>, now: number): boolean {
  return endsAt <= now;
}
