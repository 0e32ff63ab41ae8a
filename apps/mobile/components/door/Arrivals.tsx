import { isDoorOpen, type Admission } from '@banquette/core/door/admission';
import { headcountOf } from '@banquette/core/door/verdict';
import { formatTime } from '@banquette/core/shared/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useCall } from '@/hooks/shared/useCall';

interface ArrivalsProps {
  admission: Admission;
  code: string;
  now: number;
  canUndo: boolean;
  onCheckIn: (code: string) => void;
}

/** Lets a party in, counts the rest as they come, or takes the check-in back. */
export function Arrivals({ admission, code, now, canUndo, onCheckIn }: ArrivalsProps): ReactElement | null {
  const { venue } = useOpsVenue();
  const correct = useCall('correctCheckIn', { onError: (error) => toast.error(error.message) });
  const { arrivedCount: from, size, checkedInAt } = admission.bearer;

  function recount(to: number): void {
    if (!correct.isPending) correct.mutate({ venueId: venue.id, code, from, to });
  }

  if (admission.voided || !isDoorOpen(admission.night, venue, now)) return null;
  if (checkedInAt === null)
    return <Button label="Check in" icon="checkmark" onPress={() => onCheckIn(code)} />;
  return (
    <View className="gap-2">
      <Text variant="detail">Checked in at {formatTime(checkedInAt, venue.timeZone)}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Stepper
          label="guests in"
          value={from}
          min={correct.isPending ? from : 1}
          max={correct.isPending ? from : size}
          format={(arrivedCount) => headcountOf({ arrivedCount, size })}
          onChange={recount}
          className="grow"
        />
        {canUndo && (
          <Button
            label="Undo check-in"
            variant="secondary"
            size="small"
            className="grow"
            onPress={() => recount(0)}
          />
        )}
      </View>
    </View>
  );
}
