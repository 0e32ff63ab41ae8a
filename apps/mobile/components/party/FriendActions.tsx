import type { Reservation } from '@banquette/core/booking/schema';
import { formatMoney } from '@banquette/core/shared/money';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { IconButton } from '@/components/ui/IconButton';
import { toast } from '@/components/ui/toast';
import { useOwnGuest } from '@/hooks/party/useGuests';
import { useCall } from '@/hooks/shared/useCall';
import { useUserId } from '@/hooks/shared/useSession';
import { useAddToCalendar } from './useAddToCalendar';

export function FriendActions({ reservation }: { reservation: Reservation }): ReactElement {
  const [open, setOpen] = useState(false);
  const userId = useUserId();
  const paidCents = useOwnGuest(reservation.id)?.paidCents ?? 0;
  const addToCalendar = useAddToCalendar(reservation);
  const leave = useCall('removeGuest', {
    onSuccess() {
      toast.success('You have left the table');
      router.dismissTo('/bookings');
    },
    onError: (error) => toast.error(error.message),
  });

  async function askToLeave(): Promise<void> {
    const share = ` Your ${formatMoney(paidCents, reservation.currency)} share is not returned.`;
    const agreed = await confirm({
      title: 'Leave this table?',
      message: `Your pass stops working, and someone else can take your seat.${paidCents > 0 ? share : ''}`,
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      danger: true,
    });
    if (agreed && userId) leave.mutate({ reservationId: reservation.id, userId });
  }

  if (leave.isPending) return <Button label="Leaving" variant="danger" loading onPress={askToLeave} />;
  return (
    <View className="flex-row items-center gap-2.5">
      <Button
        label="Add to calendar"
        icon="calendar-outline"
        variant="secondary"
        className="flex-1"
        onPress={addToCalendar}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        size="large"
        onPress={() => setOpen(true)}
      />
      <ActionSheet
        open={open}
        onClose={() => setOpen(false)}
        title="Your seat"
        actions={[{ label: 'Leave this table', icon: 'exit-outline', danger: true, onPress: askToLeave }]}
      />
    </View>
  );
}
