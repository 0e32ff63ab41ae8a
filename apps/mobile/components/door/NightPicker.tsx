import { addDays, datesBetween } from '@banquette/core/shared/dates';
import { formatDate } from '@banquette/core/shared/format';
import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateField } from '@/components/ui/form/DateField';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import type { ShownNight } from '@/hooks/door/useShownNight';

/** A round button that opens the nights around this one, and a calendar for the rest. */
export function NightPicker({ date, tonight, setDate }: ShownNight): ReactElement {
  const [open, setOpen] = useState(false);
  const lastNight = addDays(tonight, -1);
  const names = { [lastNight]: 'Last night', [tonight]: 'Tonight' };

  function choose(night: string): void {
    setOpen(false);
    setDate(night);
  }

  return (
    <>
      <IconButton
        icon={date === tonight ? 'calendar-outline' : 'calendar'}
        tone={date === tonight ? 'default' : 'accent'}
        label="Choose another night"
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title="Choose a night">
        <ChipRow wrap>
          {datesBetween(lastNight, addDays(tonight, 7)).map((night) => (
            <Chip
              key={night}
              label={names[night] ?? formatDate(night, 'chip')}
              selected={night === date}
              onPress={() => choose(night)}
            />
          ))}
        </ChipRow>
        <DateField label="Any night" value={date} onChange={choose} />
      </Sheet>
    </>
  );
}
