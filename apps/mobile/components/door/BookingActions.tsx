import type { Reservation } from '@banquette/core/booking/schema';
import { canChangeTable, canMarkNoShow, isStaffEntered, partyName } from '@banquette/core/door/bookings';
import { doorStateOf, hasTab } from '@banquette/core/door/tonight';
import { formatMoney } from '@banquette/core/shared/money';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { confirm } from '@/components/ui/confirm';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { toast } from '@/components/ui/toast';
import { useCall } from '@/hooks/shared/useCall';
import { MoveSheet } from './MoveSheet';

interface BookingActionsProps {
  booking: Reservation;
  now: number;
  onLeave: () => void;
}

export function BookingActions({ booking, now, onLeave }: BookingActionsProps): ReactElement | null {
  const { id, venueId, date, depositHeldCents, currency } = booking;
  const [moving, setMoving] = useState(false);
  const end = useCall('endBooking', { onError: (error) => toast.error(error.message) });

  function openOrders(): void {
    onLeave();
    router.push(`/ops/${venueId}/orders?date=${date}&reservation=${id}`);
  }

  async function markNoShow(): Promise<void> {
    const deposit =
      depositHeldCents > 0 ? ` and the ${formatMoney(depositHeldCents, currency)} deposit is kept` : '';
    const agreed = await confirm({
      title: `Mark ${partyName(booking)} as a no-show?`,
      message: `The table goes back on sale${deposit}. You can still check them in while it is free.`,
      confirmLabel: 'Mark no-show',
      cancelLabel: 'Keep waiting',
      danger: true,
    });
    if (agreed) end.mutate({ reservationId: id, status: 'no_show' });
  }

  async function cancel(): Promise<void> {
    const agreed = await confirm({
      title: 'Cancel this booking?',
      message: 'The table goes back on sale. This cannot be undone.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (agreed) end.mutate({ reservationId: id, status: 'cancelled' });
  }

  const awaited = booking.status === 'confirmed';
  const rows = [
    hasTab(doorStateOf(booking, now)) && (
      <Row key="orders" icon="receipt-outline" label="Open the tab" onPress={openOrders} />
    ),
    canChangeTable(booking, now) && (
      <Row key="move" icon="swap-horizontal" label="Move to another table" onPress={() => setMoving(true)} />
    ),
    awaited && canMarkNoShow(booking, now) && (
      <Row key="no-show" icon="person-remove-outline" label="Mark as a no-show" danger onPress={markNoShow} />
    ),
    awaited && isStaffEntered(booking) && (
      <Row key="cancel" icon="close-circle-outline" label="Cancel booking" danger onPress={cancel} />
    ),
  ];
  if (!rows.some(Boolean)) return null;

  return (
    <>
      <RowGroup>{rows}</RowGroup>
      <MoveSheet reservation={moving ? booking : null} onClose={() => setMoving(false)} />
    </>
  );
}
