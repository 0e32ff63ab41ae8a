import type { Reservation } from '@banquette/core/booking/schema';
import type { Table } from '@banquette/core/floorplan/schema';
import { useLiveDoc, type Live } from '@/hooks/shared/useLive';
import { useDb } from '@/hooks/shared/useServices';
import { docOf } from '@/lib/api/refs';

export function useBookedTable({ venueId, tableId }: Reservation): Live<Table | null> {
  return useLiveDoc(docOf<Table>(useDb(), `venues/${venueId}/tables/${tableId}`));
}
