import { formatRange, nightsIn, periodBefore, shiftBack } from '@banquette/core/analytics/range';
import { rangeSchema, type Range } from '@banquette/core/analytics/schema';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormDate } from '@/components/ui/form/FormDate';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { IconButton } from '@/components/ui/IconButton';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import type { RangeChoice } from '@/hooks/analytics/useRange';

function RangeForm({ range, onDone }: { range: Range; onDone: (range: Range) => void }): ReactElement {
  const { control, handleSubmit } = useZodForm(rangeSchema, range);
  return (
    <>
      <FormDate control={control} name="from" label="First night" />
      <FormDate control={control} name="to" label="Last night" />
      <Button label="Show" onPress={handleSubmit(onDone)} />
    </>
  );
}

export function RangePicker({ range, presets, setRange }: RangeChoice): ReactElement {
  const [open, setOpen] = useState(false);
  const preset = presets.find(({ from, to }) => from === range.from && to === range.to);

  function choose(chosen: Range): void {
    setOpen(false);
    setRange(chosen);
  }

  return (
    <View className="gap-3 md:flex-row md:justify-between">
      <Segments
        label="Range"
        options={presets.map(({ label }) => ({ label, value: label }))}
        value={preset?.label ?? ''}
        onChange={(chosen) => setRange(presets.find(({ label }) => label === chosen) ?? range)}
      />
      <View className="shrink flex-row items-center gap-2">
        <IconButton icon="chevron-back" label="Period before" onPress={() => setRange(periodBefore(range))} />
        <Button
          label={formatRange(range)}
          accessibilityLabel={`Choose dates, now ${formatRange(range)}`}
          icon="calendar-outline"
          variant="secondary"
          size="small"
          onPress={() => setOpen(true)}
          className="shrink grow"
        />
        <IconButton
          icon="chevron-forward"
          label="Period after"
          onPress={() => setRange(shiftBack(range, -nightsIn(range)))}
        />
      </View>
      <Sheet open={open} onClose={() => setOpen(false)} title="Choose dates">
        <RangeForm range={range} onDone={choose} />
      </Sheet>
    </View>
  );
}
