import type { Offer } from '@banquette/core/floorplan/offers';
import { tableTitle } from '@banquette/core/floorplan/plan';
import { formatMoney } from '@banquette/core/shared/money';
import type { BookingFloor } from '@/hooks/floorplan/useBookingFloor';
import type { TableLook } from '../Floorplan';

/** How a table looks and reads to a guest, on the plan and in the list alike. */
export function guestLook(offer: Offer, { venue, own, best, chosen }: BookingFloor): TableLook {
  const { table, state } = offer;
  const price = formatMoney(offer.minSpendCents, venue.currency);
  const isOwn = own.some((booking) => booking.tableId === table.id);
  const looks = {
    available: { tone: 'success', caption: price, spoken: 'available' },
    held: { tone: 'held', caption: 'Held', spoken: 'held' },
    booked: { tone: 'taken', caption: 'Booked', spoken: 'booked' },
    closed: { tone: 'taken', caption: 'Closed', spoken: 'closed' },
    'too-small': { tone: 'quiet', caption: `Seats ${table.capacity}`, spoken: 'too small' },
    own: { tone: 'info', caption: 'Yours', spoken: 'yours' },
  } as const;
  const { tone, caption, spoken } = looks[isOwn ? 'own' : state];
  const starred = offer === best && own.length === 0;
  const facts = [
    tableTitle(table.name),
    spoken,
    table.zone,
    `seats ${table.capacity}`,
    `minimum spend ${price}`,
  ];

  return {
    tone: offer === chosen && state === 'available' ? 'chosen' : tone,
    caption,
    label: [...facts, ...(starred ? ['best fit'] : [])].join(', '),
    starred,
  };
}
