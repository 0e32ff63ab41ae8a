import { timeSchema } from '@banquette/core/contract/fields';
import type { EventInput, eventInputSchema } from '@banquette/core/events/calls';
import { spanOf } from '@banquette/core/events/draft';
import type { VenueEvent } from '@banquette/core/events/schema';
import { formatDateTime } from '@banquette/core/shared/format';
import type { ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { FormDate } from '@/components/ui/form/FormDate';
import { FormError } from '@/components/ui/form/FormError';
import { FormMoney } from '@/components/ui/form/FormMoney';
import { FormNumber } from '@/components/ui/form/FormNumber';
import { FormSwitch } from '@/components/ui/form/FormSwitch';
import { FormText } from '@/components/ui/form/FormText';
import { FormTime } from '@/components/ui/form/FormTime';
import { TextField } from '@/components/ui/form/TextField';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useRefreshManagedEvents } from '@/hooks/events/useEvents';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { usePhotoUpload } from '@/hooks/photos/usePhotoUpload';
import { useCall } from '@/hooks/shared/useCall';
import { FlyerField } from './FlyerField';

export type EventValues = z.input<typeof eventInputSchema>;
type Form = UseFormReturn<EventValues, unknown, EventInput>;

function LineupField({ control }: Pick<Form, 'control'>): ReactElement {
  const { field, fieldState } = useController({ control, name: 'lineup' });
  // The fault is either the list's or one line's.
  const error = [fieldState.error].flat().find(Boolean)?.message;
  return (
    <TextField
      multiline
      label="Lineup"
      hint="One act on each line, the headliner first."
      error={error}
      value={field.value?.join('\n') ?? ''}
      onChangeText={(text) => field.onChange(text.split('\n'))}
    />
  );
}

/** Spells out the calendar days, since a night's small hours fall on the day after it. */
function SpanPreview({ control }: Pick<Form, 'control'>): ReactElement | null {
  const { venue } = useOpsVenue();
  const [date, startTime, endTime] = useWatch({ control, name: ['date', 'startTime', 'endTime'] });
  if (![startTime, endTime].every((time) => timeSchema.safeParse(time).success)) return null;
  const { startsAt, endsAt } = spanOf(venue, { date, startTime, endTime });
  return (
    <Text variant="caption" className="-mt-2 px-1">
      {formatDateTime(startsAt, venue.timeZone)} to {formatDateTime(endsAt, venue.timeZone)}
    </Text>
  );
}

interface EventFormProps {
  form: Form;
  /** Left out for a new one. */
  event?: VenueEvent;
  onDone: () => void;
}

export function EventForm({
  form: { control, handleSubmit, formState },
  event,
  onDone,
}: EventFormProps): ReactElement {
  const { id: venueId, currency } = useOpsVenue().venue;
  const refresh = useRefreshManagedEvents();
  const upload = usePhotoUpload('picture');
  const { field: flyer } = useController({ control, name: 'flyerUrl' });

  function finish(message: string): void {
    toast.success(message);
    refresh();
    onDone();
  }
  const save = useCall('saveEvent', { onSuccess: () => finish('Event saved') });
  const remove = useCall('deleteEvent', { onSuccess: () => finish('Event deleted') });
  const flagged =
    Object.keys(formState.errors).length > 0 ? { message: 'Check the marked fields above.' } : null;

  async function askToDelete({ id, title }: VenueEvent): Promise<void> {
    const message = 'If it has sold tickets, it is called off: every holder is told and refunded in full.';
    if (await confirm({ title: `Delete ${title}?`, message, confirmLabel: 'Delete', danger: true })) {
      remove.mutate({ eventId: id });
    }
  }

  return (
    <>
      <FormText control={control} name="title" label="Title" autoCapitalize="words" />
      <FlyerField value={flyer.value} onChange={flyer.onChange} upload={upload} />
      <FormDate control={control} name="date" label="Night" />
      <View className="flex-row gap-3">
        <FormTime control={control} name="startTime" label="Starts" className="flex-1" />
        <FormTime control={control} name="endTime" label="Ends" className="flex-1" />
      </View>
      <SpanPreview control={control} />
      <LineupField control={control} />
      <FormText control={control} name="description" label="Description" multiline />
      <FormMoney
        nullable
        control={control}
        name="ticketPriceCents"
        label="Ticket price"
        hint="Leave empty to sell no tickets. 0 makes them free."
        currency={currency}
      />
      <FormNumber
        nullable
        control={control}
        name="ticketCap"
        label="Ticket cap"
        hint="Leave empty for no limit."
      />
      <FormSwitch
        control={control}
        name="featured"
        label="Feature on Discover"
        hint="One event at a time: it replaces any other."
      />
      <FormError error={flagged ?? save.error ?? remove.error} />
      <Button
        label="Save event"
        loading={save.isPending}
        disabled={upload.progress !== null}
        onPress={handleSubmit((values) => save.mutate({ ...values, venueId, eventId: event?.id }))}
      />
      {event && (
        <Button
          label="Delete event"
          variant="danger"
          size="small"
          loading={remove.isPending}
          onPress={() => void askToDelete(event)}
        />
      )}
    </>
  );
}
