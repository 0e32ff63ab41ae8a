import { eventInputSchema } from '@banquette/core/events/calls';
import { inputOf } from '@banquette/core/events/draft';
import type { VenueEvent } from '@banquette/core/events/schema';
import { bookableDates, currentDate, hoursOn } from '@banquette/core/nights/night';
import type { Venue } from '@banquette/core/venues/schema';
import { useState, type ReactElement } from 'react';
import { OpsScreen } from '@/components/ops/OpsScreen';
import { useInspectorForm } from '@/components/ops/useInspectorForm';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { ListWithInspector } from '@/components/ui/ListWithInspector';
import { PagedList } from '@/components/ui/PagedList';
import { Segments } from '@/components/ui/Segments';
import { useManagedEvents } from '@/hooks/events/useEvents';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import type { Tense } from '@/lib/api/events';
import { serverNow } from '@/lib/clock';
import { EventForm, type EventValues } from './EventForm';
import { ManagedEventRow } from './ManagedEventRow';

const TENSES = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

/** A new event starts on the venue's next open night, with that night's hours. */
function blankAt(venue: Venue, now: number): EventValues {
  const [date = currentDate(venue, now)] = bookableDates(venue, now);
  const hours = hoursOn(venue, date);
  return {
    title: '',
    description: '',
    date,
    startTime: hours?.open ?? '',
    endTime: hours?.close ?? '',
    lineup: [],
    flyerUrl: null,
    ticketPriceCents: null,
    ticketCap: null,
    featured: false,
  };
}

export function EventsScreen(): ReactElement {
  const { venue } = useOpsVenue();
  const [tense, setTense] = useState<Tense>('upcoming');
  const events = useManagedEvents(venue.id, tense);
  const form = useZodForm(eventInputSchema, {});
  const { editing, edit, close, finish } = useInspectorForm<EventValues, VenueEvent>(form);
  const edited = editing === 'new' ? undefined : (editing ?? undefined);
  const add = (): void => void edit('new', blankAt(venue, serverNow()));

  return (
    <OpsScreen
      title="Events"
      scroll={false}
      className="pt-1"
      actions={
        <>
          <Segments
            label="Which events"
            options={TENSES}
            value={tense}
            onChange={setTense}
            className="grow wide:w-52 wide:grow-0"
          />
          <Button label="New event" icon="add" size="small" onPress={add} />
        </>
      }
    >
      <ListWithInspector
        scroll={false}
        open={editing !== null}
        title={edited ? 'Edit event' : 'New event'}
        onClose={() => void close()}
        inspector={<EventForm key={edited?.id} form={form} event={edited} onDone={finish} />}
        placeholder={
          events.items.length > 0 && (
            <EmptyState
              icon="ticket-outline"
              title="Choose an event"
              message="Its flyer, lineup and tickets open here."
            />
          )
        }
      >
        <PagedList
          query={events}
          renderItem={(event) => (
            <ManagedEventRow
              event={event}
              selected={event.id === edited?.id}
              onPress={() => void edit(event, inputOf(event))}
            />
          )}
          empty={
            tense === 'past' ? (
              <EmptyState
                icon="time-outline"
                title="No past events"
                message="Events move here once they end."
              />
            ) : (
              <EmptyState
                icon="ticket-outline"
                title="Nothing planned"
                message="An event shows on your page and in search, and can sell tickets."
                action={{ label: 'Plan an event', onPress: add }}
              />
            )
          }
        />
      </ListWithInspector>
    </OpsScreen>
  );
}
