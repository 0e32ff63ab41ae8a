import type { Comparison, Figures } from '@banquette/core/analytics/report';
import { formatMoney } from '@banquette/core/shared/money';
import type { Tone } from '@/lib/design/tokens';

export interface Metric {
  key: keyof Figures;
  label: string;
  unit: 'money' | 'count' | 'percent';
  lowerIsBetter?: boolean;
}

export const REVENUE: Metric = { key: 'revenueCents', label: 'Revenue', unit: 'money' };

/** In the rows that their tiles take. */
export const METRIC_ROWS: Metric[][] = [
  [
    REVENUE,
    { key: 'bookings', label: 'Bookings', unit: 'count' },
    { key: 'covers', label: 'Covers', unit: 'count' },
    { key: 'averageSpendCents', label: 'Average spend', unit: 'money' },
  ],
  [
    { key: 'attainmentPercent', label: 'Met the minimum', unit: 'percent' },
    { key: 'noShowPercent', label: 'No-show rate', unit: 'percent', lowerIsBetter: true },
    { key: 'ticketsSold', label: 'Tickets sold', unit: 'count' },
    { key: 'ticketCents', label: 'Ticket sales', unit: 'money' },
  ],
];

const grouped = new Intl.NumberFormat('en-US');

export function formatFigure(value: number, { unit }: Metric, currency: string): string {
  if (unit === 'money') return formatMoney(value, currency);
  return unit === 'percent' ? `${value}%` : grouped.format(value);
}

/** "Up 12% from $10,200". A rate, or a rise from nothing, has no percentage of change. */
export function describeChange(
  { now, before }: Comparison,
  metric: Metric,
  currency: string,
): { hint: string; hintTone: Tone } {
  const was = before[metric.key];
  const rise = now[metric.key] - was;
  if (rise === 0) return { hint: 'No change', hintTone: 'muted' };

  const percent = was === 0 || metric.unit === 'percent' ? 0 : Math.round((100 * Math.abs(rise)) / was);
  const better = metric.lowerIsBetter ? rise < 0 : rise > 0;
  return {
    hint: `${rise > 0 ? 'Up' : 'Down'}${percent > 0 ? ` ${grouped.format(percent)}%` : ''} from ${formatFigure(was, metric, currency)}`,
    hintTone: better ? 'success' : 'danger',
  };
}
