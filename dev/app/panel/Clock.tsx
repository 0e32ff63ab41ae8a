import { DAY, HOUR, MINUTE } from '@banquette/core/shared/dates';
import { formatDateTime } from '@banquette/core/shared/format';
import { instantOf, wallClockOf } from '@banquette/core/shared/zones';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FormError } from '@/components/ui/form/FormError';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/shared/useNow';
import { moveClock } from './actions';

export const DEMO_ZONE = 'America/Chicago';

const MOVES: Record<string, (now: number) => number | null> = {
  '+10 minutes': (now) => now + 10 * MINUTE,
  '+1 hour': (now) => now + HOUR,
  '+1 day': (now) => now + DAY,
  'Tonight, 11:30 PM': (now) => instantOf(wallClockOf(now, DEMO_ZONE).date, '23:30', DEMO_ZONE),
  'Real time': () => null,
};

export function Clock(): ReactNode {
  const now = useNow(1000);
  const move = useMutation({ mutationFn: moveClock });
  return (
    <>
      <Text variant="heading">{formatDateTime(now, DEMO_ZONE)}</Text>
      <Text variant="caption">
        The server’s time in Chicago. Moving it expires holds, marks no-shows and closes nights. Going back
        undoes none of that.
      </Text>
      <ChipRow wrap>
        {Object.entries(MOVES).map(([label, to]) => (
          <Chip key={label} label={label} disabled={move.isPending} onPress={() => move.mutate(to(now))} />
        ))}
      </ChipRow>
      <FormError error={move.error} />
    </>
  );
}
