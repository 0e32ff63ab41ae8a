import type { Feature } from '../kernel/feature';
import { addBooking } from './addBooking';
import { endBooking, moveReservation } from './changeBooking';
import { checkIn, checkInReads, correctCheckIn } from './checkIn';
import { codeReads } from './codes';

export const door = {
  calls: { checkIn, correctCheckIn, addBooking, moveReservation, endBooking },
  firstReads: { checkIn: checkInReads, correctCheckIn: codeReads },
} satisfies Feature;
