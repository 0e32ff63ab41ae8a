import { formatRange, periodBefore, stepOf } from '@banquette/core/analytics/range';
import type { Report } from '@banquette/core/analytics/report';
import { formatDate } from '@banquette/core/shared/format';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { BarChart } from './BarChart';
import { describeChange, formatFigure, METRIC_ROWS, REVENUE } from './metrics';

/** One figure over time, with the value of a chosen bar. It opens on the highest. */
export function TrendCard({
  report: { range, series },
  currency,
}: {
  report: Report;
  currency: string;
}): ReactElement | null {
  const [metric, setMetric] = useState(REVENUE);
  const [chosenDate, setChosenDate] = useState<string>();

  const step = stepOf(range);
  const bars = series.map(({ range: { from }, now, before }) => ({
    label: formatDate(from, step === 'month' ? 'month' : 'dayMonth'),
    value: now[metric.key],
    before: before[metric.key],
  }));
  const values = bars.map(({ value }) => value);
  const chosen = series.findIndex((part) => part.range.from === chosenDate);
  const selected = chosen >= 0 ? chosen : values.indexOf(Math.max(...values));
  const select = (index: number): void => setChosenDate(series[index]?.range.from);
  const show = (value: number): string => formatFigure(value, metric, currency);

  const point = series[selected];
  if (!point || series.length === 1) return null;
  const { hint, hintTone } = describeChange(point, metric, currency);

  return (
    <Card className="gap-4 overflow-hidden p-5">
      <ChipRow>
        {METRIC_ROWS.flat().map((each) => (
          <Chip
            key={each.key}
            label={each.label}
            selected={each === metric}
            onPress={() => setMetric(each)}
          />
        ))}
      </ChipRow>
      <View className="flex-row items-center gap-2">
        <View accessible role="status" aria-live="polite" className="flex-1">
          <Text variant="detail">{formatRange(point.range)}</Text>
          <Text variant="heading" tabular>
            {show(point.now[metric.key])}
          </Text>
          <Text variant="caption" tone={hintTone}>
            {hint}
          </Text>
        </View>
        <IconButton
          icon="chevron-back"
          label="Previous bar"
          disabled={selected === 0}
          onPress={() => select(selected - 1)}
        />
        <IconButton
          icon="chevron-forward"
          label="Next bar"
          disabled={selected === bars.length - 1}
          onPress={() => select(selected + 1)}
        />
      </View>
      <View className="h-[300px]">
        {bars.some(({ value, before }) => value > 0 || before > 0) ? (
          <BarChart
            label={`Chart of ${metric.label.toLowerCase()} by ${step}`}
            bars={bars}
            formatValue={show}
            selected={selected}
            onSelect={select}
          />
        ) : (
          <EmptyState
            icon="bar-chart-outline"
            title="Nothing to chart"
            message="Try another figure or a longer range."
          />
        )}
      </View>
      <Text variant="caption">The dashed line is the period before, {formatRange(periodBefore(range))}.</Text>
    </Card>
  );
}
