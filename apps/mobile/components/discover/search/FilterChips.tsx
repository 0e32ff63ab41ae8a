import { nightName } from '@banquette/core/discover/city-night';
import type { Filters } from '@banquette/core/discover/filters';
import { addDays, datesBetween } from '@banquette/core/shared/dates';
import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateSheet } from '@/components/ui/form/DateSheet';
import { PickerSheet } from '@/components/ui/form/PickerSheet';
import type { IconName } from '@/components/ui/Icon';

const ANY = '';
const ANOTHER_DATE = 'another';

interface FilterChipProps {
  name: string;
  icon: IconName;
  value: string | null;
  choices: string[];
  labelOf?: (choice: string) => string;
  onChange: (value: string | null) => void;
}

function FilterChip({
  name,
  icon,
  value,
  choices,
  labelOf = String,
  onChange,
}: FilterChipProps): ReactElement {
  const [open, setOpen] = useState(false);
  const any = { value: ANY, label: `Any ${name.toLowerCase()}` };
  return (
    <>
      <Chip
        icon={icon}
        label={value ? labelOf(value) : name}
        accessibilityLabel={`${name}: ${value ? labelOf(value) : 'any'}`}
        selected={value !== null}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title={name}
        options={[any, ...choices.map((choice) => ({ value: choice, label: labelOf(choice) }))]}
        value={value ?? ANY}
        onChange={(choice) => onChange(choice || null)}
      />
    </>
  );
}

interface FilterChipsProps {
  filters: Filters;
  tonight: string;
  genres: string[];
  areas: string[];
  onChange: (change: Partial<Filters>) => void;
}

export function FilterChips({ filters, tonight, genres, areas, onChange }: FilterChipsProps): ReactElement {
  const [calendarOpen, setCalendarOpen] = useState(false);
  return (
    <ChipRow>
      <FilterChip
        name="Date"
        icon="calendar-outline"
        value={filters.date}
        choices={[...datesBetween(tonight, addDays(tonight, 6)), ANOTHER_DATE]}
        labelOf={(date) => (date === ANOTHER_DATE ? 'Another date' : nightName(date, tonight))}
        onChange={(date) => (date === ANOTHER_DATE ? setCalendarOpen(true) : onChange({ date }))}
      />
      <FilterChip
        name="Genre"
        icon="musical-notes-outline"
        value={filters.genre}
        choices={genres}
        onChange={(genre) => onChange({ genre })}
      />
      <FilterChip
        name="Area"
        icon="location-outline"
        value={filters.area}
        choices={areas}
        onChange={(area) => onChange({ area })}
      />
      <DateSheet
        open={calendarOpen}
        onClose={() => setCalendarOpen(false)}
        title="Which night?"
        value={filters.date}
        min={tonight}
        onChange={(date) => onChange({ date })}
      />
    </ChipRow>
  );
}
