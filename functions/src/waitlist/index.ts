import type { Line } from '@banquette/core/waitlist/schema';
import type { Query } from 'firebase-admin/firestore';
import { reservations } from '../kernel/collections';
import type { Context } from '../kernel/context';
import type { Feature } from '../kernel/feature';
import { due, forEachDoc } from '../kernel/pages';
import { entries, lines } from './collections';
import { joinWaitlist } from './joinWaitlist';
import { leaveLine } from './leaveLine';
import { serveLine } from './serveLine';

function serveAll(context: Context, query: Query<Line>): Promise<void> {
  return forEachDoc(query, (doc) => serveLine(context, doc.data()));
}

export const waitlist = {
  calls: {
    joinWaitlist,
    leaveWaitlist: async (night, call) => {
      await leaveLine(call, night, call.userId);
      return {};
    },
  },
  reactions: {
    tableFreed: (night, context) => serveLine(context, night),
    venueChanged: ({ venueId }, context) => serveAll(context, lines().where('venueId', '==', venueId)),
    // Someone who has settled for another table that night is no longer waiting.
    reservationConfirmed: async ({ reservationId }, context) => {
      const booking = (await reservations().doc(reservationId).get()).data();
      if (booking?.hostId) await leaveLine(context, booking, booking.hostId, booking.confirmedAt ?? 0);
    },
    accountDeleted: ({ userId }, context) =>
      forEachDoc(entries().where('userId', '==', userId), (doc) => leaveLine(context, doc.data(), userId)),
  },
  sweep: [(context, now) => serveAll(context, due(lines(), now))],
} satisfies Feature;
