import type { Feature } from '../kernel/feature';
import { deleteEvent } from './deleteEvent';
import { closeEvents, copyVenue } from './copyVenue';
import { saveEvent } from './saveEvent';

declare module '../kernel/facts' {
  interface Facts {
    /** What its tickets show of it has changed, or it is gone. */
    eventChanged: { eventId: string };
  }
}

export const events = {
  calls: { saveEvent, deleteEvent },
  reactions: { venueChanged: copyVenue, venueClosed: closeEvents },
} satisfies Feature;
