import { doorStateOf, figuresOf, type DoorList, type DoorState } from '@banquette/core/door/tonight';
import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { PickerSheet } from '@/components/ui/form/PickerSheet';
import { useWide } from '@/components/ui/useWide';
import { STATE_LOOKS } from './looks';

export interface DoorFilter {
  show: DoorState | 'all' | 'tickets';
  /** Empty for every zone. */
  zone: string;
}

const STATES = Object.keys(STATE_LOOKS) as DoorState[];
const ALWAYS_OFFERED: DoorState[] = ['due', 'late', 'seated'];

interface DoorFiltersProps {
  list: DoorList;
  now: number;
  filter: DoorFilter;
  onChange: (filter: DoorFilter) => void;
}

export function DoorFilters({ list, now, filter, onChange }: DoorFiltersProps): ReactElement {
  const wide = useWide();
  const [pickingZone, setPickingZone] = useState(false);
  const zones = [...new Set(list.bookings.map((booking) => booking.zone))].sort();
  const states = list.bookings
    .filter((booking) => !filter.zone || booking.zone === filter.zone)
    .map((booking) => doorStateOf(booking, now));
  const { ticketsIn, ticketsSold } = figuresOf(list, now);

  function chip(show: DoorFilter['show'], label: string): ReactElement {
    return (
      <Chip
        key={show}
        label={label}
        selected={filter.show === show}
        onPress={() => onChange({ ...filter, show })}
      />
    );
  }

  return (
    <ChipRow wrap={wide}>
      {chip('all', `All ${states.filter((state) => state !== 'cancelled').length}`)}
      {STATES.filter((state) => [...ALWAYS_OFFERED, ...states, filter.show].includes(state)).map((state) =>
        chip(state, `${STATE_LOOKS[state].label} ${states.filter((each) => each === state).length}`),
      )}
      {ticketsSold > 0 && chip('tickets', `Tickets ${ticketsIn} / ${ticketsSold}`)}
      {(zones.length > 1 || filter.zone !== '') && (
        <Chip icon="funnel-outline" label={filter.zone || 'Zone'} onPress={() => setPickingZone(true)} />
      )}
      <PickerSheet
        open={pickingZone}
        onClose={() => setPickingZone(false)}
        title="Zone"
        options={['', ...zones].map((value) => ({ value, label: value || 'All zones' }))}
        value={filter.zone}
        onChange={(zone) => onChange({ ...filter, zone })}
      />
    </ChipRow>
  );
}
