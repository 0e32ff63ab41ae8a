import type { Reservation } from '@banquette/core/booking/schema';
import type { MenuItem } from '@banquette/core/menu/schema';
import { totalOf } from '@banquette/core/orders/lines';
import type { Order } from '@banquette/core/orders/schema';
import { tabFigures } from '@banquette/core/orders/tab';
import { memoize } from '@banquette/core/shared/memoize';
import { demoLogins, demoOwner } from './logins';
import { menuOf } from './menu';
import type { Random } from './random';
import { HOME_VENUE_ID } from './venues';

const BOTTLES_FROM_CENTS = 15_000;
const USUAL_ROUND_CENTS = 48_000;

const cardOf = memoize((venueId) => {
  const available = menuOf(venueId).filter((item) => item.available);
  return {
    bottles: available.filter(({ priceCents }) => priceCents >= BOTTLES_FROM_CENTS),
    extras: available.filter(({ priceCents }) => priceCents < BOTTLES_FROM_CENTS),
  };
});

function lineOf({ id, name, priceCents }: MenuItem, qty: number): Order['items'][number] {
  return { menuItemId: id, name, qty, priceCents };
}

/** A bottle and something on the side, every so often. Most tables pass their minimum, and some fall short. */
export function roundsOf(
  reservation: Reservation,
  stay: { from: number; until: number },
  random: Random,
): Order[] {
  const { id: reservationId, venueId, date, minSpendCents } = reservation;
  const { bottles, extras } = cardOf(venueId);
  const rounds = Math.ceil((minSpendCents * random.between(0.7, 1.4)) / USUAL_ROUND_CENTS);
  let ordersCents = 0;

  return Array.from({ length: rounds }, (_, index) => {
    const extra = lineOf(random.pick(extras), random.whole(1, 3));
    const comp = { id: 'comp', menuItemId: extra.menuItemId, kind: 'comp', qty: 1 } as const;
    const round = {
      items: [lineOf(random.pick(bottles), 1), extra],
      adjustments: random.chance(0.06) ? [comp] : [],
    };
    const totalCents = totalOf(round);
    ordersCents += totalCents;
    return {
      ...round,
      id: `round-${index + 1}`,
      reservationId,
      venueId,
      date,
      totalCents,
      tabAfter: tabFigures({ ...reservation, ordersCents }),
      createdBy: (venueId === HOME_VENUE_ID ? demoLogins.staff : demoOwner).userId,
      createdAt: Math.round(stay.from + ((stay.until - stay.from) * (index + 0.1)) / rounds),
    };
  });
}
