import type { TablesLeft } from '@banquette/core/finder/summaries';
import { formatCount } from '@banquette/core/shared/format';

const FEW = 3;

export function describeLeft({ count }: TablesLeft): {
  label: string;
  tone: 'success' | 'warning' | 'danger';
} {
  if (count === 0) return { label: 'Fully booked', tone: 'danger' };
  return { label: `${formatCount(count, 'table')} left`, tone: count <= FEW ? 'warning' : 'success' };
}
