import type { Reservation } from '@banquette/core/booking/schema';
import { formatDate } from '@banquette/core/shared/format';
import { formatMoneyExact } from '@banquette/core/shared/money';
import { audit } from '../audit/record';
import type { Work } from '../kernel/work';

/** Logs a change to a table's money, with its amount, table and night. */
export function auditTab(
  work: Work,
  { venueId, currency, tableName, date }: Reservation,
  { what, cents, ...change }: { actorId: string; what: string; cents: number; why?: string },
): void {
  const amount = formatMoneyExact(cents, currency);
  audit(work, venueId, {
    ...change,
    topic: 'money',
    what: `${what} (${amount}) at table ${tableName}, ${formatDate(date)}`,
  });
}
