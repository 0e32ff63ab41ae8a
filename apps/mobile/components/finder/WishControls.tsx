import { nightName } from '@banquette/core/discover/city-night';
import type { Wish } from '@banquette/core/finder/calls';
import { MAX_TABLE_CAPACITY } from '@banquette/core/floorplan/schema';
import { addDays, datesBetween } from '@banquette/core/shared/dates';
import { formatCount } from '@banquette/core/shared/format';
import { formatMoney } from '@banquette/core/shared/money';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateSheet } from '@/components/ui/form/DateSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import type { WishParams } from '@/hooks/finder/useWish';
import { BudgetForm } from './BudgetForm';

interface WishControlsProps {
  wish: Wish;
  tonight: string;
  currency: string;
  onChange: (change: Partial<WishParams>) => void;
}

export function WishControls({ wish, tonight, currency, onChange }: WishControlsProps): ReactElement {
  const [sheet, setSheet] = useState<'date' | 'budget' | null>(null);
  const close = (): void => setSheet(null);
  const week = datesBetween(tonight, addDays(tonight, 6));
  const budget =
    wish.maxEachCents === null ? 'Any price' : `Up to ${formatMoney(wish.maxEachCents, currency)} each`;

  return (
    <View className="gap-2.5">
      <ChipRow>
        <IconButton icon="calendar-outline" label="Choose another night" onPress={() => setSheet('date')} />
        {(week.includes(wish.date) ? week : [wish.date, ...week]).map((date) => (
          <Chip
            key={date}
            label={nightName(date, tonight)}
            selected={date === wish.date}
            onPress={() => onChange({ date })}
          />
        ))}
      </ChipRow>
      <ChipRow wrap>
        <Stepper
          label="guests"
          value={wish.partySize}
          max={MAX_TABLE_CAPACITY}
          format={(count) => formatCount(count, 'guest')}
          onChange={(party) => onChange({ party })}
          className="grow"
        />
        <Chip
          icon="wallet-outline"
          label={budget}
          accessibilityLabel={`Budget: ${budget}`}
          onPress={() => setSheet('budget')}
          className="grow"
        />
      </ChipRow>
      <DateSheet
        open={sheet === 'date'}
        onClose={close}
        title="Which night?"
        value={wish.date}
        min={tonight}
        onChange={(date) => onChange({ date })}
      />
      <Sheet open={sheet === 'budget'} onClose={close} title="Budget">
        <BudgetForm
          eachCents={wish.maxEachCents}
          currency={currency}
          onDone={(each) => {
            close();
            onChange({ each });
          }}
        />
      </Sheet>
    </View>
  );
}
