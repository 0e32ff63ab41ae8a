import type { Feature } from '../kernel/feature';
import { callOffBookings, closeVenue } from './closeVenue';
import { createVenue } from './createVenue';
import { submitVenue } from './submitVenue';
import { updateVenue } from './updateVenue';

export const venues = {
  calls: { createVenue, updateVenue, submitVenue, closeVenue },
  options: { closeVenue: { timeoutSeconds: 540 } },
  reactions: { bookingsCalledOff: callOffBookings },
} satisfies Feature;
