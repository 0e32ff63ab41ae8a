import type { Reservation } from '@banquette/core/booking/schema';
import { calendarEntryOf } from '@banquette/core/party/calendar';
import { toast } from '@/components/ui/toast';
import { useAppLink } from '@/hooks/shared/useAppLink';
import { addToCalendar } from '@/lib/sharing/calendar';

export function useAddToCalendar(reservation: Reservation): () => Promise<void> {
  const linkTo = useAppLink();
  return () =>
    addToCalendar(calendarEntryOf(reservation, linkTo(`/reservation/${reservation.id}`))).catch(() =>
      toast.error('Your calendar did not open. Check in Settings that Banquette may use it.'),
    );
}
