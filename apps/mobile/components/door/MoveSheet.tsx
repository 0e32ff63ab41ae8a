import type { Reservation } from '@banquette/core/booking/schema';
import { venueIdOf } from '@banquette/core/contract/fields';
import { tableTitle } from '@banquette/core/floorplan/plan';
import type { Table } from '@banquette/core/floorplan/schema';
import { formatCount, formatDate } from '@banquette/core/shared/format';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useFreeTables } from '@/hooks/door/useFreeTables';
import { useCall } from '@/hooks/shared/useCall';

type Movable = Pick<Reservation, 'id' | 'date' | 'partySize' | 'tableName'>;

interface MoveProps {
  onClose: () => void;
  onMoved?: (table: Table) => void;
  /** Tables not to offer, such as those that an unsaved edit removes. */
  excludeIds?: string[];
}

function FreeTables({
  reservation,
  onClose,
  onMoved,
  excludeIds,
}: MoveProps & { reservation: Movable }): ReactElement {
  const free = useFreeTables(venueIdOf(reservation.id), reservation);
  const move = useCall('moveReservation', { onError: (error) => toast.error(error.message) });

  function moveTo(table: Table): void {
    function onSuccess(): void {
      toast.success(`Moved to ${tableTitle(table.name)}`);
      onMoved?.(table);
      onClose();
    }
    move.mutate({ reservationId: reservation.id, tableId: table.id }, { onSuccess });
  }

  return (
    <QueryView
      query={{ ...free, data: free.data?.filter(({ table }) => !excludeIds?.includes(table.id)) }}
      empty={
        <EmptyState
          icon="grid-outline"
          title="No free table fits"
          message={`Every table that seats ${reservation.partySize} is taken that night.`}
        />
      }
    >
      {(offers) => (
        <>
          <Text tone="muted">The party keeps its code, its orders and the minimum that it agreed.</Text>
          <RowGroup>
            {offers.map(({ table }) => (
              <Row
                key={table.id}
                label={tableTitle(table.name)}
                hint={`${table.zone} · Seats ${table.capacity}`}
                trailing={
                  <Button
                    label="Move here"
                    accessibilityLabel={`Move to ${tableTitle(table.name)}`}
                    variant="secondary"
                    size="small"
                    disabled={move.isPending}
                    loading={move.isPending && move.variables.tableId === table.id}
                    onPress={() => moveTo(table)}
                  />
                }
              />
            ))}
          </RowGroup>
        </>
      )}
    </QueryView>
  );
}

/** Moves a booking to a free table on its night. It is open while `reservation` is not null. */
export function MoveSheet({
  reservation,
  ...move
}: MoveProps & { reservation: Movable | null }): ReactElement | null {
  if (!reservation) return null;
  return (
    <Sheet
      open
      onClose={move.onClose}
      eyebrow={`${formatDate(reservation.date)} · ${formatCount(reservation.partySize, 'guest')}`}
      title={`Move from ${reservation.tableName}`}
    >
      <FreeTables reservation={reservation} {...move} />
    </Sheet>
  );
}
