import { formatCount } from '@banquette/core/shared/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NightChips } from '@/components/nights/NightChips';
import { Stepper } from '@/components/ui/Stepper';
import type { BookingFloor } from '@/hooks/floorplan/useBookingFloor';

export function NightAndParty({ floor }: { floor: BookingFloor }): ReactElement {
  const { dates, date, partySize, largestTable, choose } = floor;
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      <NightChips dates={dates} value={date} max={dates.at(-1)} onChange={(next) => choose({ date: next })} />
      <Stepper
        label="guests"
        value={partySize}
        max={largestTable}
        format={(count) => formatCount(count, 'guest')}
        onChange={(party) => choose({ party })}
      />
    </View>
  );
}
