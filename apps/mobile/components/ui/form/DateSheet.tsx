import { dateSchema } from '@banquette/core/contract/fields';
import { formatDate } from '@banquette/core/shared/format';
import { useState, type ReactElement } from 'react';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { DateInput } from './DateInput';
import { calendarDayOf, type DateRange } from './dates';
import { Field } from './Field';

export interface DateChoice extends DateRange {
  value: string | null | undefined;
  onChange: (date: string) => void;
}

function problemWith(date: string, { min, max }: DateRange): string | undefined {
  if (!dateSchema.safeParse(date).success) return 'Enter a day, a month and a year.';
  if (min && date < min) return `Choose ${formatDate(min, 'withYear')} or later.`;
  if (max && date > max) return `Choose ${formatDate(max, 'withYear')} or earlier.`;
  return undefined;
}

function DateDraft({ value, onChange, ...range }: DateChoice): ReactElement {
  const [draft, setDraft] = useState(() => value || range.min || calendarDayOf(new Date()));
  const [tried, setTried] = useState(false);
  const problem = problemWith(draft, range);

  return (
    <>
      <Field
        label="Date"
        hideLabel
        error={tried ? problem : undefined}
        hint={problem ?? formatDate(draft, 'long')}
      >
        <DateInput label="Date" value={draft} onChange={setDraft} {...range} />
      </Field>
      <Button label="Done" onPress={() => (problem ? setTried(true) : onChange(draft))} />
    </>
  );
}

interface DateSheetProps extends DateChoice {
  open: boolean;
  onClose: () => void;
  title: string;
}

/** Closes itself as a date is chosen. */
export function DateSheet({ open, onClose, title, onChange, ...choice }: DateSheetProps): ReactElement {
  function choose(date: string): void {
    onClose();
    onChange(date);
  }

  return (
    <Sheet open={open} onClose={onClose} title={title}>
      <DateDraft {...choice} onChange={choose} />
    </Sheet>
  );
}
