import type { Reservation } from '@banquette/core/booking/schema';
import { canChangeArrival, lateChoices } from '@banquette/core/party/changes';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChangeSheet } from '@/components/party/ChangeSheet';
import { InviteSheet } from '@/components/party/InviteSheet';
import { LateSheet } from '@/components/party/LateSheet';
import { useAddToCalendar } from '@/components/party/useAddToCalendar';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useNow } from '@/hooks/shared/useNow';
import { useCancelBooking } from './useCancelBooking';
import { refundTerm } from './wording';

export function HostActions({ reservation }: { reservation: Reservation }): ReactElement {
  const [sheet, setSheet] = useState<'more' | 'invite' | 'change' | 'late' | null>(null);
  const now = useNow();
  const addToCalendar = useAddToCalendar(reservation);
  const cancel = useCancelBooking(reservation);
  const ahead = reservation.status === 'confirmed';
  const shared = { reservation, onClose: () => setSheet(null) };

  const actions: (SheetAction | false)[] = [
    {
      label: canChangeArrival(reservation, now) ? 'Change party or time' : 'Change party size',
      icon: 'options-outline',
      onPress: () => setSheet('change'),
    },
    ahead &&
      lateChoices(reservation, now).length > 0 && {
        label: 'Running late',
        hint: 'Ask the venue to keep your table longer',
        icon: 'time-outline',
        onPress: () => setSheet('late'),
      },
    { label: 'Add to calendar', icon: 'calendar-outline', onPress: addToCalendar },
    ahead && {
      label: 'Cancel booking',
      hint: reservation.depositHeldCents > 0 ? refundTerm(reservation, now) : undefined,
      icon: 'close-circle-outline',
      danger: true,
      onPress: cancel.ask,
    },
  ];

  if (cancel.isPending) return <Button label="Cancelling" variant="danger" loading onPress={cancel.ask} />;
  return (
    <View className="flex-row items-center gap-2.5">
      <Button
        label="Invite friends"
        icon="person-add"
        className="flex-1"
        onPress={() => setSheet('invite')}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        size="large"
        onPress={() => setSheet('more')}
      />
      <ActionSheet
        open={sheet === 'more'}
        onClose={shared.onClose}
        title="Your booking"
        actions={actions.filter((action) => action !== false)}
      />
      {sheet === 'invite' && <InviteSheet {...shared} />}
      {sheet === 'change' && <ChangeSheet {...shared} />}
      {sheet === 'late' && <LateSheet {...shared} />}
    </View>
  );
}
