import { staffBookingSchema } from '@banquette/core/door/calls';
import { bestFit } from '@banquette/core/floorplan/offers';
import { tableTitle } from '@banquette/core/floorplan/plan';
import { MAX_TABLE_CAPACITY, type Table } from '@banquette/core/floorplan/schema';
import { arrivalOptions } from '@banquette/core/nights/night';
import { formatClock, formatCount, formatDate } from '@banquette/core/shared/format';
import { formatMoney } from '@banquette/core/shared/money';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { confirmDiscard } from '@/components/ui/confirm';
import { FormError } from '@/components/ui/form/FormError';
import { FormText } from '@/components/ui/form/FormText';
import { Select } from '@/components/ui/form/Select';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { toast } from '@/components/ui/toast';
import { useFreeTables } from '@/hooks/door/useFreeTables';
import type { ShownNight } from '@/hooks/door/useShownNight';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useCall } from '@/hooks/shared/useCall';
import { useNow } from '@/hooks/shared/useNow';

const SOURCES = [
  { value: 'walk-in', label: 'Walk-in' },
  { value: 'phone', label: 'Phone booking' },
] as const;

interface AddBookingSheetProps {
  night: ShownNight;
  /** The table that was tapped on the floor. */
  table?: Table;
  onClose: () => void;
}

export function AddBookingSheet({
  night: { date, tonight },
  table,
  onClose,
}: AddBookingSheetProps): ReactElement {
  const { venue } = useOpsVenue();
  const { control, handleSubmit, setValue, getValues } = useZodForm(staffBookingSchema, {
    source: date === tonight ? 'walk-in' : 'phone',
    name: '',
    note: '',
    partySize: Math.min(2, table?.capacity ?? 2),
  });
  const [source, partySize] = useWatch({ control, name: ['source', 'partySize'] });
  const walkIn = source === 'walk-in';

  const times = arrivalOptions(venue, date, useNow());
  const [pickedTime, setPickedTime] = useState<string>();
  const arriveTime = pickedTime ?? times[0]?.time;

  const free = useFreeTables(venue.id, { date, partySize });
  const offers = free.data ?? [];
  const [pickedId, setPickedId] = useState(table?.id);
  const tableId = pickedId ?? bestFit(offers, partySize, { zone: null, minimumEachCents: null })?.table.id;
  const options = offers.map(({ table: { id, name, zone, capacity }, minSpendCents }) => ({
    value: id,
    label: tableTitle(name),
    hint: `${zone} · Seats ${capacity} · Min. ${formatMoney(minSpendCents, venue.currency)}`,
  }));
  const chosen = options.find(({ value }) => value === tableId);
  const noTable =
    options.length > 0 ? `Pick a free table that seats ${partySize}.` : `No free table seats ${partySize}.`;

  const add = useCall('addBooking', {
    onSuccess: () => {
      toast.success(walkIn ? 'Walk-in seated' : 'Booking added');
      onClose();
    },
  });
  const submit = handleSubmit((booking) => {
    // Pinned, so that a retry after a lost answer asks for the same table and not the next free one.
    setPickedId(tableId);
    if (tableId) add.mutate({ ...booking, tableId, ...(!walkIn && { date, arriveTime }) });
  });

  async function close(): Promise<void> {
    const typedSomething = getValues(['name', 'note']).some(Boolean);
    if (!typedSomething || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      open
      onClose={() => void close()}
      eyebrow={formatDate(date, 'long')}
      title={walkIn ? 'Seat a walk-in' : 'Add a booking'}
      footer={
        <>
          <FormError error={add.error ?? free.error} />
          <Button
            label={walkIn ? 'Seat now' : 'Add booking'}
            disabled={!chosen}
            loading={add.isPending}
            onPress={submit}
          />
        </>
      }
    >
      {date === tonight && (
        <Segments
          label="Kind of booking"
          options={SOURCES}
          value={source}
          onChange={(kind) => setValue('source', kind)}
        />
      )}
      <Stepper
        label="guests"
        value={partySize}
        max={MAX_TABLE_CAPACITY}
        format={(size) => formatCount(size, 'guest')}
        onChange={(size) => setValue('partySize', size)}
      />
      <Select
        label="Table"
        options={options}
        value={tableId}
        onChange={setPickedId}
        disabled={options.length === 0}
        hint={chosen?.hint}
        error={free.data && !chosen && !add.isPending ? noTable : undefined}
      />
      {!walkIn && (
        <Select
          label="Arrival"
          hint="No deposit is taken."
          options={times.map(({ time }) => ({ value: time, label: formatClock(time) }))}
          value={arriveTime}
          onChange={setPickedTime}
        />
      )}
      <FormText
        control={control}
        name="name"
        label="Name"
        placeholder={walkIn ? 'Optional' : ''}
        autoCapitalize="words"
      />
      <FormText control={control} name="note" label="Note" placeholder="Optional" />
    </Sheet>
  );
}
