import type { Reservation } from '@banquette/core/booking/schema';

/** A sheet about a reservation. It is mounted only while open, so each opening starts afresh. */
export interface BookingSheetProps {
  reservation: Reservation;
  onClose: () => void;
}
