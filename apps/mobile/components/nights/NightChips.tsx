import { formatDate } from '@banquette/core/shared/format';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { DateSheet } from '@/components/ui/form/DateSheet';
import { IconButton } from '@/components/ui/IconButton';
import { sizes } from '@/lib/design/tokens';

interface NightChipsProps {
  /** Soonest first. */
  dates: string[];
  value: string;
  max?: string;
  onChange: (date: string) => void;
}

const CHIP_WIDTH = 66;
const MOST_CHIPS = 7;

/** As many of the next nights as fit, always with the chosen one, and a calendar for the rest. */
export function NightChips({ dates, value, max, onChange }: NightChipsProps): ReactElement {
  const chipWidth = CHIP_WIDTH * useWindowDimensions().fontScale;
  const [width, setWidth] = useState(0);
  const [picking, setPicking] = useState(false);
  const count = Math.min(MOST_CHIPS, Math.max(1, Math.floor(width / chipWidth)));
  const others = dates.filter((date) => date !== value).slice(0, count - 1);

  return (
    <View className="flex-1 flex-row gap-1.5" style={{ minWidth: chipWidth + sizes.target }}>
      <View
        className="flex-1 flex-row gap-1.5"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {[...others, value].sort().map((date) => (
          <Chip
            key={date}
            label={formatDate(date, 'chip')}
            accessibilityLabel={formatDate(date, 'long')}
            selected={date === value}
            onPress={() => onChange(date)}
            className="max-w-40 flex-1 !px-0"
          />
        ))}
      </View>
      <IconButton icon="calendar-outline" label="Pick another night" onPress={() => setPicking(true)} />
      <DateSheet
        open={picking}
        onClose={() => setPicking(false)}
        title="Pick a night"
        value={value}
        min={dates[0]}
        max={max}
        onChange={onChange}
      />
    </View>
  );
}
