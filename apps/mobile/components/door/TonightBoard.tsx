import { doorStateOf, searchList, timelineOf, type DoorList } from '@banquette/core/door/tonight';
import type { Table } from '@banquette/core/floorplan/schema';
import { fold } from '@banquette/core/shared/text';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Segments } from '@/components/ui/Segments';
import { useWide } from '@/components/ui/useWide';
import { WaitlistLine } from '@/components/waitlist/WaitlistLine';
import type { Door } from '@/hooks/door/useCheckIn';
import type { ShownNight } from '@/hooks/door/useShownNight';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { DOOR_LIST_LIMIT } from '@/lib/api/door';
import { sizes } from '@/lib/design/tokens';
import { DoorFilters, type DoorFilter } from './DoorFilters';
import { EntryPanel } from './EntryPanel';
import { NightFigures } from './NightFigures';
import { Timeline, type Entry } from './Timeline';
import { TonightFloor } from './TonightFloor';

const VIEWS = [
  { value: 'list', label: 'List' },
  { value: 'floor', label: 'Floor' },
] as const;

function filtered(list: DoorList, { show, zone }: DoorFilter, now: number): DoorList {
  const bookings = list.bookings.filter((booking) => {
    const state = doorStateOf(booking, now);
    return (!zone || booking.zone === zone) && (show === 'all' ? state !== 'cancelled' : state === show);
  });
  return { ...list, bookings, tickets: show === 'tickets' ? list.tickets : [] };
}

interface TonightBoardProps {
  list: DoorList;
  night: ShownNight;
  now: number;
  search: string;
  door: Door;
  onPressFree: (table: Table) => void;
}

/** The figures, the timeline and the floor: side by side on a tablet, and one at a time on a phone. */
export function TonightBoard({
  list,
  night,
  now,
  search,
  door,
  onPressFree,
}: TonightBoardProps): ReactElement {
  const { venue } = useOpsVenue();
  const wide = useWide();
  const marginBottom = useSafeAreaInsets().bottom + sizes.gutter;
  const [view, setView] = useState<'list' | 'floor'>('list');
  const [filter, setFilter] = useState<DoorFilter>({ show: 'all', zone: '' });
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = [...list.bookings, ...list.tickets].find(({ id }) => id === selectedId);

  // A search looks through everyone, since the person at the door may be outside the filter.
  const searching = search.trim() !== '';
  const shown = searching ? searchList(list, search) : filtered(list, filter, now);
  const entries: Entry[] = [
    ...timelineOf(shown.bookings, night.date === night.tonight && !searching ? now : null),
    ...shown.tickets
      .map((ticket) => ({ ticket, name: fold(ticket.holderName) }))
      .sort((a, b) => Number(a.name > b.name) - Number(a.name < b.name))
      .map(({ ticket }) => ticket),
  ];

  function checkIn(code: string): void {
    // A phone shows one modal at a time, and the answer is the next.
    if (!wide) setSelectedId(null);
    door.checkIn(code);
  }

  const figures = <NightFigures list={list} now={now} />;
  const filters = !searching && <DoorFilters list={list} now={now} filter={filter} onChange={setFilter} />;
  const floor = (
    <TonightFloor
      date={night.date}
      bookings={list.bookings}
      now={now}
      onSelect={setSelectedId}
      onPressFree={onPressFree}
    />
  );
  const panel = selected && (
    <EntryPanel
      key={selected.id}
      entry={selected}
      now={now}
      onCheckIn={checkIn}
      onClose={() => setSelectedId(null)}
    />
  );
  const timeline = (
    <Timeline
      entries={entries}
      now={now}
      door={door}
      selectedId={selectedId}
      onSelect={setSelectedId}
      header={
        wide || searching ? undefined : (
          <View className="gap-3 pb-3">
            {figures}
            {filters}
          </View>
        )
      }
      empty={
        searching || list.bookings.length > 0 ? (
          <EmptyState
            icon="search-outline"
            title="Nobody matches"
            message="Try another name, code or filter."
          />
        ) : (
          <EmptyState
            icon="moon-outline"
            title="No bookings"
            message="They appear here the moment they are made."
          />
        )
      }
      footer={
        <View className="gap-4 pt-4">
          <WaitlistLine venueId={venue.id} date={night.date} />
          {list.tickets.length === DOOR_LIST_LIMIT && (
            <Banner
              message={`Only ${DOOR_LIST_LIMIT} ticket orders are listed and counted. The others still scan.`}
            />
          )}
        </View>
      }
    />
  );

  if (!wide) {
    return (
      <View className="flex-1 gap-3">
        {!searching && <Segments label="View" options={VIEWS} value={view} onChange={setView} />}
        {view === 'list' || searching ? (
          timeline
        ) : (
          <View className="flex-1" style={{ marginBottom }}>
            {floor}
          </View>
        )}
        {panel}
      </View>
    );
  }
  return (
    <View className="flex-1 gap-4 pt-1">
      {figures}
      {filters}
      <View className="flex-1 flex-row gap-4">
        <View className="flex-[11]">{timeline}</View>
        <View className="flex-[10]" style={{ marginBottom }}>
          {panel ?? floor}
        </View>
      </View>
    </View>
  );
}
