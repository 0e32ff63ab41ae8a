import { formatClock, formatCount } from '@banquette/core/shared/format';
import { fits } from '@banquette/core/waitlist/line';
import { wishSchema } from '@banquette/core/waitlist/schema';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { FormMoney } from '@/components/ui/form/FormMoney';
import { Select } from '@/components/ui/form/Select';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import type { BookingFloor } from '@/hooks/floorplan/useBookingFloor';
import { useCall } from '@/hooks/shared/useCall';

interface WishFormProps {
  floor: BookingFloor;
  ceilingCents: number;
  onJoined: () => void;
}

export function WishForm({ floor, ceilingCents, onJoined }: WishFormProps): ReactElement {
  const { venue, date, tables, arrivals, arrival } = floor;
  const { control, setValue, handleSubmit } = useZodForm(wishSchema, {
    partySize: floor.partySize,
    ceilingCents,
  });
  const [partySize, ceiling] = useWatch({ control, name: ['partySize', 'ceilingCents'] });
  const fitting = tables.filter((table) => fits({ partySize, ceilingCents: ceiling }, table, date));
  const join = useCall('joinWaitlist', {
    onSuccess: () => {
      toast.success('You are on the waitlist');
      onJoined();
    },
  });

  return (
    <>
      <Stepper
        label="guests"
        value={partySize}
        max={floor.largestTable}
        format={(count) => formatCount(count, 'guest')}
        onChange={(count) => setValue('partySize', count)}
      />
      <FormMoney
        control={control}
        name="ceilingCents"
        label="Highest minimum spend"
        currency={venue.currency}
        hint={`${formatCount(fitting.length, 'table')} here would fit.`}
      />
      <Select
        label="Arrival"
        value={arrival?.time}
        options={arrivals.map(({ time }) => ({ value: time, label: formatClock(time) }))}
        onChange={(time) => floor.choose({ time })}
      />
      <Text variant="caption">
        Waiting is free. When a table that fits is yours, we tell you and hold it for 10 minutes.
      </Text>
      <FormError error={join.error} />
      <Button
        label="Get in line"
        loading={join.isPending}
        onPress={handleSubmit((wish) =>
          join.mutate({ ...wish, venueId: venue.id, date, arriveTime: arrival?.time }),
        )}
      />
    </>
  );
}
