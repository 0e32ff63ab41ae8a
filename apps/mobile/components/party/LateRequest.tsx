import type { Reservation } from '@banquette/core/booking/schema';
import { noShowAt } from '@banquette/core/booking/states';
import { pendingLateTime } from '@banquette/core/party/changes';
import { formatTime } from '@banquette/core/shared/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { cx } from '@/components/ui/cx';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useCall } from '@/hooks/shared/useCall';
import { useNow } from '@/hooks/shared/useNow';

interface LateRequestProps {
  reservation: Reservation;
  className?: string;
}

/** For the venue's team: a host's request for a later arrival, while it waits for an answer. */
export function LateRequest({ reservation, className }: LateRequestProps): ReactElement | null {
  const { id: reservationId, hostName, venue } = reservation;
  const arriveAt = pendingLateTime(reservation, useNow());
  const answer = useCall('answerLate', { onError: (error) => toast.error(error.message) });
  if (arriveAt === null) return null;

  const time = formatTime(arriveAt, venue.timeZone);
  return (
    <View
      className={cx(
        'flex-row flex-wrap items-center justify-end gap-2 rounded-input border border-warning/25 bg-warning/10 px-4 py-3',
        className,
      )}
    >
      <View role="status" className="shrink grow basis-48 gap-0.5">
        <Text variant="label" tone="warning">
          Running late: asks for {time}
        </Text>
        <Text variant="caption">
          No-show would be at {formatTime(noShowAt({ arriveAt }), venue.timeZone)}
        </Text>
      </View>
      <View className="flex-row gap-2">
        {[false, true].map((accept) => {
          const label = accept ? 'Accept' : 'Decline';
          return (
            <Button
              key={label}
              label={label}
              accessibilityLabel={`${label} ${time} for ${hostName}`}
              variant="secondary"
              size="small"
              icon={accept ? 'checkmark' : undefined}
              loading={answer.isPending && answer.variables.accept === accept}
              onPress={() => answer.mutate({ reservationId, arriveAt, accept })}
            />
          );
        })}
      </View>
    </View>
  );
}
