import type { CallInput, CallName, CallOutput } from '@banquette/core/contract';
import type { Reservation } from '@banquette/core/booking/schema';
import type { Ticket } from '@banquette/core/tickets/schema';
import { getFirestore } from 'firebase-admin/firestore';
import type { Random } from '../../dev/demo/random';
import { NIGHT } from '../support/clock';

export const GUESTS = Array.from({ length: 12 }, (_, index) => `guest-${index}`);
/** Both are admins of every venue, until one removes the other. */
export const ADMINS = ['admin-a', 'admin-b'];

const CARDS = [
  ...Array<string>(5).fill('test_ok'),
  'test_declined',
  'test_timeout',
  'test_charged_then_timeout',
  'test_requires_action',
  'test_refund_fails_once',
  'test_refund_fails_once',
];

export interface Turn {
  dice: Random;
  doorsOpen: boolean;
  venues: { venueId: string; tableIds: string[]; menuItemId: string; eventId: string }[];
  /** As they were when the round began, so a move may act on stale news, as people do. */
  reservations: Reservation[];
  tickets: Ticket[];
  send<Name extends CallName>(uid: string, name: Name, input: CallInput<Name>): Promise<CallOutput<Name>>;
  /** Writes or deletes a review as its author would, and delivers the trigger. */
  review(booking: Reservation, stars: number | null): Promise<void>;
}

/** Returns nothing when it has nothing to act on. */
type Move = (turn: Turn) => Promise<unknown> | undefined;

function onBooking(
  statuses: string[],
  act: (turn: Turn, booking: Reservation & { hostId: string }) => ReturnType<Move>,
): Move {
  return (turn) => {
    const booking = turn.dice.pick(turn.reservations.filter(({ status }) => statuses.includes(status)));
    return booking && act(turn, { ...booking, hostId: booking.hostId ?? turn.dice.pick(GUESTS) });
  };
}

function onTicket(
  status: string,
  act: (turn: Turn, ticket: Ticket & { userId: string }) => ReturnType<Move>,
): Move {
  return (turn) => {
    const ticket = turn.dice.pick(turn.tickets.filter((each) => each.status === status));
    return ticket?.userId ? act(turn, { ...ticket, userId: ticket.userId }) : undefined;
  };
}

const atTheDoor =
  (move: Move): Move =>
  (turn) =>
    turn.doorsOpen ? move(turn) : undefined;

const venueOf = ({ venues }: Turn, { venueId }: Reservation) =>
  venues.find((venue) => venue.venueId === venueId)!;
const aTable = ({ dice, venues }: Turn) => dice.pick(dice.pick(venues).tableIds);
const aDate = ({ dice }: Turn) => dice.pick([NIGHT, NIGHT, NIGHT, '2027-01-20']);

async function pay(
  { send, dice }: Turn,
  uid: string,
  subject: CallInput<'startPayment'>,
  methodToken = dice.pick(CARDS),
) {
  const { paymentId } = await send(uid, 'startPayment', subject);
  await send(uid, 'confirmPayment', { paymentId, methodToken });
}

/** Each move with its weight. */
export const MOVES: [number, Move][] = [
  [
    12,
    async (turn) => {
      const uid = turn.dice.pick(GUESTS);
      const hold = await turn.send(uid, 'holdTable', {
        tableId: aTable(turn),
        date: aDate(turn),
        partySize: turn.dice.whole(2, 4),
      });
      if (turn.dice.chance(0.6)) await pay(turn, uid, hold);
    },
  ],
  // Someone else goes for a table whose hold may have run out.
  [
    12,
    onBooking(['held'], ({ send, dice }, { tableId, date }) =>
      send(dice.pick(GUESTS), 'holdTable', { tableId, date, partySize: 2 }),
    ),
  ],
  // The guest gives up on a payment that did go through.
  [
    4,
    onBooking(['held'], async (turn, { id, hostId }) => {
      await pay(turn, hostId, { reservationId: id }, 'test_charged_then_timeout');
      await turn.send(hostId, 'releaseHold', { reservationId: id });
    }),
  ],
  [8, onBooking(['held'], (turn, { id, hostId }) => pay(turn, hostId, { reservationId: id }))],
  [2, onBooking(['held'], ({ send }, { id, hostId }) => send(hostId, 'releaseHold', { reservationId: id }))],
  [
    4,
    onBooking(['confirmed'], ({ send }, { id, hostId }) =>
      send(hostId, 'cancelReservation', { reservationId: id }),
    ),
  ],
  [
    8,
    onBooking(['confirmed'], async ({ send, dice }, { id, hostId }) => {
      const link = await send(hostId, 'createInvite', { reservationId: id });
      await send(dice.pick(GUESTS), 'answerInvite', { ...link, rsvp: 'joined' });
      await send(hostId, 'changeBooking', { reservationId: id, chipIn: true });
    }),
  ],
  [
    8,
    onBooking(['confirmed', 'checked_in'], (turn, { id, partyIds }) =>
      partyIds.length > 1 ? pay(turn, turn.dice.pick(partyIds.slice(1)), { reservationId: id }) : undefined,
    ),
  ],
  [
    2,
    onBooking(['confirmed'], ({ send, dice }, { id, hostId, partyIds }) => {
      const userId = partyIds.at(-1) ?? hostId;
      return send(dice.pick([hostId, userId]), 'removeGuest', { reservationId: id, userId });
    }),
  ],
  [
    2,
    onBooking(['confirmed'], ({ send, dice }, { id, hostId }) =>
      send(hostId, 'changeBooking', { reservationId: id, partySize: dice.whole(1, 5) }),
    ),
  ],
  [
    3,
    ({ send, dice, venues }) =>
      send(dice.pick(GUESTS), 'joinWaitlist', {
        venueId: dice.pick(venues).venueId,
        date: NIGHT,
        partySize: 2,
        ceilingCents: 50_000,
      }),
  ],

  [
    5,
    ({ send, dice, venues }) =>
      send(dice.pick(GUESTS), 'holdTickets', { eventId: dice.pick(venues).eventId, qty: dice.whole(1, 5) }),
  ],
  [6, onTicket('held', (turn, { id, userId }) => pay(turn, userId, { ticketId: id }))],
  [1, onTicket('held', ({ send }, { id, userId }) => send(userId, 'releaseTickets', { ticketId: id }))],
  [
    1,
    onTicket('paid', async ({ send, dice }, { id, userId }) =>
      send(dice.pick(GUESTS), 'claimTransfer', await send(userId, 'createTransfer', { ticketId: id })),
    ),
  ],

  [
    2,
    atTheDoor(
      onTicket('paid', ({ send }, { venueId, code }) => send('manager', 'checkIn', { venueId, code })),
    ),
  ],
  [
    10,
    atTheDoor(
      onBooking(['confirmed', 'checked_in', 'no_show'], ({ send, dice }, { venueId, checkinCode }) =>
        send('manager', 'checkIn', { venueId, code: checkinCode, count: dice.whole(1, 2) }),
      ),
    ),
  ],
  [
    3,
    atTheDoor((turn) =>
      turn.send('manager', 'addBooking', { source: 'walk-in', tableId: aTable(turn), partySize: 3 }),
    ),
  ],
  [
    8,
    onBooking(['checked_in', 'completed'], (turn, booking) =>
      turn.send('manager', 'placeOrder', {
        reservationId: booking.id,
        items: [{ menuItemId: venueOf(turn, booking).menuItemId, qty: turn.dice.whole(1, 2) }],
      }),
    ),
  ],
  [
    2,
    onBooking(['checked_in'], async (turn, booking) => {
      const [order] = await getFirestore().collection(`reservations/${booking.id}/orders`).listDocuments();
      const line = { orderId: order?.id ?? 'none', menuItemId: venueOf(turn, booking).menuItemId };
      await turn.send('manager', 'adjustOrder', {
        ...line,
        reservationId: booking.id,
        kind: 'void',
        qty: 1,
        reason: 'Spilt',
      });
    }),
  ],
  [
    3,
    onBooking(['confirmed', 'checked_in'], (turn, booking) =>
      turn.send('manager', 'moveReservation', {
        reservationId: booking.id,
        tableId: turn.dice.pick(venueOf(turn, booking).tableIds),
      }),
    ),
  ],
  [
    2,
    onBooking(['confirmed', 'checked_in', 'no_show'], ({ send, dice }, { id }) =>
      send('manager', 'refundDeposit', {
        reservationId: id,
        amountCents: dice.whole(1, 6000),
        reason: 'Goodwill',
      }),
    ),
  ],
  [
    1,
    onBooking(['confirmed', 'held'], async ({ send }, { id, tableId, date }) => {
      await send('manager', 'closeTable', {
        tableId,
        date,
        refund: { reason: 'A leak', reservationIds: [id] },
      });
      await send('manager', 'closeTable', { tableId, date, closed: false });
    }),
  ],

  [
    8,
    onBooking(['completed'], ({ review, dice }, booking) =>
      review(booking, dice.chance(0.2) ? null : dice.whole(1, 5)),
    ),
  ],
  [
    2,
    ({ send, dice, venues }) =>
      send(dice.pick(ADMINS), 'revokeStaff', {
        venueId: dice.pick(venues).venueId,
        userId: dice.pick(ADMINS),
      }),
  ],
  [1, ({ send, dice }) => send(dice.pick([...GUESTS.slice(0, 2), ...ADMINS]), 'deleteAccount', {})],
];
