import type { Reservation } from '@banquette/core/booking/schema';
import { HOLD_MS } from '@banquette/core/booking/states';
import { tableTitle } from '@banquette/core/floorplan/plan';
import { formatDate, formatTime } from '@banquette/core/shared/format';
import type { Notice } from '../notifications/notify';

export function offerNotice({ id, venue, tableName, date, createdAt }: Reservation): Notice {
  const until = formatTime(createdAt + HOLD_MS, venue.timeZone);
  return {
    kind: 'waitlist',
    key: id,
    title: `A table came free at ${venue.name}`,
    body: `${tableTitle(tableName)} on ${formatDate(date)} is held for you until ${until}. Book it by then, or it goes to the next in line.`,
    path: `/checkout/table/${id}`,
  };
}
