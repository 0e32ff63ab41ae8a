import { venues } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { transact } from '../kernel/transact';
import { changeVenueStatus } from './status';

export const submitVenue: Handler<'submitVenue'> = ({ venueId }, call) =>
  transact(call, async (work) => {
    const venue = await work.need(venues().doc(venueId));
    changeVenueStatus(work, venue, {
      status: 'pending',
      actorId: call.userId,
      what: 'Submitted the venue for review',
    });
    return {};
  });
