import { slotSchema, type Slot } from '@banquette/core/booking/schema';
import { tableSchema, type Table } from '@banquette/core/floorplan/schema';
import { useLiveQuery, type Live } from '@/hooks/shared/useLive';
import { useDb } from '@/hooks/shared/useServices';
import { slotsOn, tablesOf } from '@/lib/api/floorplan';

export function useTables(venueId: string): Live<Table[]> {
  return useLiveQuery(['tables', venueId], tablesOf(useDb(), venueId), { copy: tableSchema });
}

export function useSlots(venueId: string, date: string | null): Live<Slot[]> {
  const db = useDb();
  return useLiveQuery(['slots', venueId, date], date ? slotsOn(db, venueId, date) : null, {
    copy: slotSchema,
  });
}
