import { reservationSchema, type Reservation } from '@banquette/core/booking/schema';
import { idSchema } from '@banquette/core/contract/fields';
import { useLiveDoc, type Live } from '@/hooks/shared/useLive';
import { useDb } from '@/hooks/shared/useServices';
import { reservationDoc } from '@/lib/api/booking';

/** A reservation, live, with a copy that opens offline. `data` is null for one that is not this person's to see. */
export function useReservation(reservationId: string): Live<Reservation | null> {
  const db = useDb();
  const { data: id } = idSchema.safeParse(reservationId);
  const live = useLiveDoc(id ? reservationDoc(db, id) : null, { copy: reservationSchema });
  return !id || live.error?.reason === 'forbidden' ? { ...live, data: null, error: null } : live;
}
