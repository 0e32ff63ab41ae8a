import { lateChoices } from '@banquette/core/party/changes';
import { formatClock } from '@banquette/core/shared/format';
import { useState, type ReactElement } from 'react';
import { keptUntil } from '@/components/booking/wording';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCall } from '@/hooks/shared/useCall';
import { useNow } from '@/hooks/shared/useNow';
import { ArrivalChips } from './ArrivalChips';
import type { BookingSheetProps } from './types';

export function LateSheet({ reservation, onClose }: BookingSheetProps): ReactElement {
  const [pickedAt, setPickedAt] = useState<number>();
  const choices = lateChoices(reservation, useNow());
  const choice = choices.find(({ at }) => at === pickedAt) ?? choices[0];
  const report = useCall('reportLate', { onSuccess: onClose });

  return (
    <Sheet
      open
      onClose={onClose}
      eyebrow="Running late"
      title="When will you get there?"
      footer={
        <>
          <FormError error={report.error} />
          {choice && (
            <Button
              label={`Ask for ${formatClock(choice.time)}`}
              loading={report.isPending}
              onPress={() => report.mutate({ reservationId: reservation.id, arriveTime: choice.time })}
            />
          )}
        </>
      }
    >
      <Text tone="muted">
        {keptUntil(reservation)} If the venue accepts your new time, that moves with it. The refund deadline
        does not.
      </Text>
      <ArrivalChips choices={choices} value={choice?.at} onChange={({ at }) => setPickedAt(at)} />
    </Sheet>
  );
}
