import type { SpecialNight } from '@banquette/core/nights/calls';
import { hoursOn } from '@banquette/core/nights/night';
import { formatDate, formatHours } from '@banquette/core/shared/format';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { FormError } from '@/components/ui/form/FormError';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useGuardedChange } from '@/hooks/nights/useGuardedChange';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useCaller } from '@/hooks/shared/useCall';
import { DisplacedBookings } from './DisplacedBookings';
import { SpecialNightSheet } from './SpecialNightSheet';

const CLUB_HOURS = { open: '22:00', close: '04:00' };

/** One date's hours, and the ways to change them. */
export function NightCard({ date }: { date: string }): ReactElement {
  const { venue } = useOpsVenue();
  const call = useCaller();
  const [editing, setEditing] = useState(false);
  const special = venue.specialNights[date];
  const hours = hoursOn(venue, date);
  const change = useGuardedChange<SpecialNight | null>(
    (next, refund) => call('saveSpecialNight', { venueId: venue.id, date, special: next, refund }),
    () => {
      setEditing(false);
      toast.success(`${formatDate(date)} saved`);
    },
  );
  const displaced = change.blocked && <DisplacedBookings blocked={change.blocked} />;

  async function closeNight(): Promise<void> {
    const agreed = await confirm({
      title: `Close on ${formatDate(date, 'long')}?`,
      message:
        'No table can be booked, and the waitlist ends. Events that night stay on sale until you delete them.',
      confirmLabel: 'Close the night',
      danger: true,
    });
    if (agreed) change.start({ name: '', hours: null });
  }

  const button = {
    variant: 'secondary',
    size: 'small',
    className: 'grow',
    disabled: change.isPending,
  } as const;
  return (
    <Card className="gap-4 p-5">
      <View className="gap-1">
        <Text variant="eyebrow">{formatDate(date, 'long')}</Text>
        <Text role="heading" aria-level={2} variant="heading">
          {hours ? formatHours(hours) : 'Closed'}
        </Text>
        <Text variant="detail">
          {special ? special.name || 'This night only' : `As on every ${formatDate(date, 'weekday')}`}
        </Text>
      </View>
      {!editing && <FormError error={change.error} />}
      <View className="flex-row flex-wrap gap-2">
        <Button {...button} label="Special hours" onPress={() => setEditing(true)} />
        {hours && (
          <Button {...button} label="Close this night" variant="danger" onPress={() => void closeNight()} />
        )}
        {special && <Button {...button} label="Back to usual hours" onPress={() => change.start(null)} />}
      </View>
      {editing ? (
        <SpecialNightSheet
          date={date}
          initial={{ name: special?.name ?? '', hours: hours ?? venue.hours[0] ?? CLUB_HOURS }}
          change={change}
          onClose={() => setEditing(false)}
        >
          {displaced}
        </SpecialNightSheet>
      ) : (
        displaced
      )}
    </Card>
  );
}
