import type { ArrivalOption } from '@banquette/core/nights/night';
import { formatClock } from '@banquette/core/shared/format';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';

interface ArrivalChipsProps {
  choices: ArrivalOption[];
  value: number | undefined;
  onChange: (choice: ArrivalOption) => void;
}

export function ArrivalChips({ choices, value, onChange }: ArrivalChipsProps): ReactElement {
  return (
    <ChipRow wrap>
      {choices.map(({ time, at }) => (
        <Chip
          key={at}
          label={formatClock(time)}
          selected={at === value}
          onPress={() => onChange({ time, at })}
          className="min-w-[31%]"
        />
      ))}
    </ChipRow>
  );
}
