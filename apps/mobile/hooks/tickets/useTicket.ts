import { idSchema } from '@banquette/core/contract/fields';
import { ticketSchema, type Ticket } from '@banquette/core/tickets/schema';
import { useLiveDoc, type Live } from '@/hooks/shared/useLive';
import { useDb } from '@/hooks/shared/useServices';
import { useUserId } from '@/hooks/shared/useSession';
import { ticketDoc } from '@/lib/api/booking';

/** A ticket, live, with a copy that opens offline. `data` is null for one that this person does not hold. */
export function useTicket(ticketId: string): Live<Ticket | null> {
  const db = useDb();
  const userId = useUserId();
  const { data: id } = idSchema.safeParse(ticketId);
  const live = useLiveDoc(id ? ticketDoc(db, id) : null, { copy: ticketSchema });
  // The venue's team can read its tickets too, for the door.
  const someoneElses = live.error?.reason === 'forbidden' || (live.data && live.data.userId !== userId);
  return !id || someoneElses ? { ...live, data: null, error: null } : live;
}
