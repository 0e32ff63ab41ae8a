import { slotState, type TableState } from '@banquette/core/booking/availability';
import type { Reservation } from '@banquette/core/booking/schema';
import { partyName } from '@banquette/core/door/bookings';
import { doorStateOf, hasTable } from '@banquette/core/door/tonight';
import { tableTitle } from '@banquette/core/floorplan/plan';
import type { Table } from '@banquette/core/floorplan/schema';
import { useMemo, type ReactElement } from 'react';
import { Floorplan, type TableLook } from '@/components/floorplan/Floorplan';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { toast } from '@/components/ui/toast';
import { useSlots, useTables } from '@/hooks/floorplan/useFloor';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { shortTime, STATE_LOOKS } from './looks';

const WITHOUT_PARTY: Record<TableState, Omit<TableLook, 'label'> & { says: string }> = {
  available: { tone: 'quiet', caption: 'Free', says: 'free' },
  held: { tone: 'held', caption: 'Held', says: 'held while a guest pays' },
  booked: { tone: 'taken', caption: 'Booked', says: 'booked' },
  closed: { tone: 'taken', caption: 'Closed', says: 'closed for this night' },
};

function partyLook(booking: Reservation, now: number): TableLook {
  const state = doorStateOf(booking, now);
  const label = `${tableTitle(booking.tableName)}, ${partyName(booking)}, ${STATE_LOOKS[state].label}`;
  if (state === 'due')
    return { label, tone: 'info', caption: shortTime(booking.arriveAt, booking.venue.timeZone) };
  if (state === 'late') return { label, tone: 'danger', caption: 'Late' };
  const caption = `${booking.arrivedCount} / ${booking.partySize}`;
  return { label, tone: state === 'seated' ? 'success' : 'plain', caption };
}

interface TonightFloorProps {
  date: string;
  bookings: Reservation[];
  now: number;
  onSelect: (reservationId: string) => void;
  onPressFree: (table: Table) => void;
}

export function TonightFloor({
  date,
  bookings,
  now,
  onSelect,
  onPressFree,
}: TonightFloorProps): ReactElement {
  const { venue } = useOpsVenue();
  const tables = useTables(venue.id);
  const { data: slots = [] } = useSlots(venue.id, date);
  const active = useMemo(() => tables.data?.filter((table) => table.active), [tables.data]);
  const slotAt = new Map(slots.map((slot) => [slot.tableId, slot]));
  const partyAt = new Map(
    bookings.filter((each) => hasTable(doorStateOf(each, now))).map((each) => [each.tableId, each]),
  );

  function lookOf(table: Table): TableLook {
    const party = partyAt.get(table.id);
    if (party) return partyLook(party, now);
    const { says, ...look } = WITHOUT_PARTY[slotState(slotAt.get(table.id), now)];
    return { ...look, label: `${tableTitle(table.name)}, ${says}` };
  }

  function press(table: Table): void {
    const party = partyAt.get(table.id);
    const state = slotState(slotAt.get(table.id), now);
    if (party) onSelect(party.id);
    else if (state === 'available') onPressFree(table);
    else toast.info(`${tableTitle(table.name)} is ${WITHOUT_PARTY[state].says}.`);
  }

  return (
    <QueryView
      quiet
      query={{ ...tables, data: active }}
      skeleton={<Skeleton className="flex-1 rounded-card" />}
      empty={
        <EmptyState icon="grid-outline" title="No tables yet" message="A manager draws them in Floorplan." />
      }
    >
      {(shown) => (
        <Floorplan tables={shown} landmarks={venue.landmarks} lookOf={lookOf} onPressTable={press} />
      )}
    </QueryView>
  );
}
