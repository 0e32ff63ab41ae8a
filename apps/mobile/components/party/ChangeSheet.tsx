import {
  arrivalChoices,
  canChangeArrival,
  refundUntilAfterMove,
  smallestParty,
} from '@banquette/core/party/changes';
import { formatCount } from '@banquette/core/shared/format';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { refundTerm } from '@/components/booking/wording';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useBookedTable } from '@/hooks/party/useBookedTable';
import { useCall } from '@/hooks/shared/useCall';
import { useNow } from '@/hooks/shared/useNow';
import { ArrivalChips } from './ArrivalChips';
import type { BookingSheetProps } from './types';

export function ChangeSheet({ reservation, onClose }: BookingSheetProps): ReactElement {
  const [partySize, setPartySize] = useState(reservation.partySize);
  const [arriveAt, setArriveAt] = useState(reservation.arriveAt);
  const now = useNow();
  const table = useBookedTable(reservation);
  const change = useCall('changeBooking', {
    onSuccess() {
      onClose();
      toast.success('Your booking is changed');
    },
  });

  const choices = canChangeArrival(reservation, now) ? arrivalChoices(reservation, now) : [];
  const moved = choices.find(({ at }) => at === arriveAt && at !== reservation.arriveAt);
  const refundUntil = refundUntilAfterMove(reservation, arriveAt, now);

  return (
    <Sheet
      open
      onClose={onClose}
      title="Change booking"
      footer={
        <>
          <FormError error={change.error ?? table.error} />
          <Button
            label="Save changes"
            loading={change.isPending}
            disabled={!moved && partySize === reservation.partySize}
            onPress={() =>
              change.mutate({ reservationId: reservation.id, partySize, arriveTime: moved?.time })
            }
          />
        </>
      }
    >
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <View>
          <Text variant="label">Party size</Text>
          {table.data && <Text variant="caption">The table seats {table.data.capacity}</Text>}
        </View>
        <Stepper
          label="guests"
          value={partySize}
          onChange={setPartySize}
          min={smallestParty(reservation)}
          max={table.data?.capacity ?? reservation.partySize}
          format={(count) => formatCount(count, 'guest')}
        />
      </View>
      {choices.length > 0 && (
        <View className="gap-2">
          <Text variant="label">Arrival time</Text>
          <ArrivalChips choices={choices} value={arriveAt} onChange={({ at }) => setArriveAt(at)} />
        </View>
      )}
      {moved && reservation.depositHeldCents > 0 && (
        <Banner
          tone={now <= refundUntil ? 'info' : 'warning'}
          title="Your deposit after this change"
          message={refundTerm({ ...reservation, refundUntil }, now)}
        />
      )}
    </Sheet>
  );
}
