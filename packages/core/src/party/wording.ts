import type { Reservation } from '../booking/schema';
import type { Wording } from '../notifications/wording';
import { formatDate, formatTime } from '../shared/format';
import { formatMoney } from '../shared/money';
import { shareOf } from './shares';

function occasion({ venue, date }: Reservation): string {
  return `${venue.name} on ${formatDate(date)}`;
}

function arrival({ arriveAt, venue }: Reservation): string {
  return formatTime(arriveAt, venue.timeZone);
}

function about({ id }: Reservation, wording: Omit<Wording, 'path'>): Wording {
  return { ...wording, path: `/reservation/${id}` };
}

/** What the host sends along with the link. */
export function inviteMessage(reservation: Reservation): string {
  return `Join my table at ${occasion(reservation)}, from ${arrival(reservation)}.`;
}

export function invitedWording(reservation: Reservation, token: string): Wording {
  return {
    kind: 'invite',
    title: `${reservation.hostName} invited you to a table`,
    body: `${occasion(reservation)}, from ${arrival(reservation)}.`,
    path: `/invite/${token}`,
  };
}

export function answeredWording(reservation: Reservation, name: string, joined: boolean): Wording {
  return about(reservation, {
    kind: 'rsvp',
    title: joined ? `${name} joined your table` : `${name} cannot make it`,
    body: `${reservation.partyIds.length} of ${reservation.partySize} going to ${occasion(reservation)}.`,
  });
}

export function leftWording(reservation: Reservation, name: string): Wording {
  return about(reservation, {
    kind: 'changed',
    title: `${name} left your table`,
    body: `Your door code for ${occasion(reservation)} has changed. Open the booking to get the new one.`,
  });
}

export function removedWording(reservation: Reservation): Wording {
  return {
    kind: 'changed',
    title: 'You are no longer on the guest list',
    body: `The host changed the party for ${occasion(reservation)}, so your pass does not work any more.`,
    path: '/bookings',
  };
}

export function newArrivalWording(reservation: Reservation): Wording {
  return about(reservation, {
    kind: 'changed',
    title: `Your arrival time is now ${arrival(reservation)}`,
    body: `Table ${reservation.tableName} at ${occasion(reservation)}.`,
  });
}

export function lateDeclinedWording(reservation: Reservation): Wording {
  return about(reservation, {
    kind: 'changed',
    title: `${reservation.venue.name} cannot move your arrival`,
    body: `Your arrival time stays ${arrival(reservation)}.`,
  });
}

export function chipInWording(reservation: Reservation): Wording {
  return about(reservation, {
    kind: 'invite',
    title: `Chip in ${formatMoney(shareOf(reservation), reservation.currency)} for the table`,
    body: `The host paid the deposit for ${occasion(reservation)}, and asks each friend for a share.`,
  });
}
