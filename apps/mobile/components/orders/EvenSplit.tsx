import type { Reservation } from '@banquette/core/booking/schema';
import { formatCount } from '@banquette/core/shared/format';
import { formatMoneyExact, splitEvenly } from '@banquette/core/shared/money';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';

/** Starts at the whole party, and steps down for a night when not everyone pays. */
export function EvenSplit({
  cents,
  reservation: { partySize, currency },
}: {
  cents: number;
  reservation: Reservation;
}): ReactElement {
  const [chosen, setChosen] = useState<number>();
  const people = chosen ?? partySize;
  const shares = splitEvenly(cents, people);
  const most = Math.max(...shares);
  const smaller = shares.filter((share) => share < most);

  return (
    <Card glass className="gap-1 rounded-input py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <Facts items={[{ label: 'Each', value: formatMoneyExact(most, currency) }]} />
        <Stepper
          label="people paying"
          value={people}
          onChange={setChosen}
          max={partySize}
          format={(count) => formatCount(count, 'person', 'people')}
        />
      </View>
      {smaller.length > 0 && (
        <Text variant="caption">
          To be exact, {formatCount(smaller.length, 'of you pays', 'of you pay')}{' '}
          {formatMoneyExact(Math.min(...smaller), currency)}.
        </Text>
      )}
    </Card>
  );
}
