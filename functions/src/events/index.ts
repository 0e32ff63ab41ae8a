import type { Feature } from '../kernel/feature';
import { deleteEvent } from './deleteEvent';
import { closeEvents, followVenue } from './followVenue';
import { saveEvent } from './saveEvent';

declare module '../kernel/facts' {
  interface Facts {
    /** What its tickets show of it has changed, or it is gone. */
    eventChanged: { eventId: string };
  }
}

export const events = {
  calls: { saveEvent, deleteEvent },
  reactions: { venueChanged: followVenue, venueClosed: closeEvents },
} satisfies Feature;
