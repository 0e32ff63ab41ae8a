import { slotState } from '@banquette/core/booking/availability';
import type { Reservation } from '@banquette/core/booking/schema';
import {
  arrivalsAt,
  passAdmission,
  reservationAdmission,
  ticketAdmission,
  type Admission,
} from '@banquette/core/door/admission';
import { isUnseated } from '@banquette/core/floorplan/plan';
import type { Guest } from '@banquette/core/party/schema';
import { cleanCode, isCode } from '@banquette/core/shared/codes';
import type { Ticket } from '@banquette/core/tickets/schema';
import type { Venue } from '@banquette/core/venues/schema';
import { amendReservation, changeStatus, slotRef } from '../booking/lifecycle';
import { guests, passes, reservations, tables, tickets, venues } from '../kernel/collections';
import { doorCodes, type DoorCode } from '../kernel/doorCodes';
import type { AnyRef, Work } from '../kernel/work';

interface Typed {
  venueId: string;
  code: string;
}

/** The documents behind a code. `guest` is the friend whose pass it is. */
export type Holder = { admission: Admission } & (
  { ticket: Ticket } | { reservation: Reservation; guest?: Guest }
);

export function codeReads({ venueId, code }: Typed): AnyRef[] {
  const clean = cleanCode(code);
  return isCode(clean) ? [venues().doc(venueId), doorCodes(venueId).doc(clean)] : [];
}

async function holderOf(work: Work, { kind, id }: DoorCode): Promise<Holder | undefined> {
  if (kind === 'ticket') {
    const [ticket] = await work.peek(tickets().doc(id));
    return ticket && { ticket, admission: ticketAdmission(ticket) };
  }
  if (kind === 'reservation') {
    const [reservation] = await work.peek(reservations().doc(id));
    return reservation && { reservation, admission: reservationAdmission(reservation) };
  }
  const [pass] = await work.peek(passes().doc(id));
  if (!pass) return undefined;
  const [reservation, guest] = await work.peek(
    reservations().doc(pass.reservationId),
    guests(pass.reservationId).doc(pass.userId),
  );
  if (!reservation || guest?.rsvp !== 'joined') return undefined;
  return { reservation, guest, admission: passAdmission(reservation, guest) };
}

/** Takes no lock, so two doors never queue on one party: the slower commit runs again and sees the first. */
export async function lookUp(work: Work, typed: Typed): Promise<(Holder & { venue: Venue }) | undefined> {
  const code = cleanCode(typed.code);
  if (!isCode(code)) return undefined;
  const [venue, admits] = await work.peek(venues().doc(typed.venueId), doorCodes(typed.venueId).doc(code));
  const holder = admits && (await holderOf(work, admits));
  if (!venue || !holder) return undefined;
  // The code may have been replaced between the two reads.
  const replaced =
    'ticket' in holder
      ? holder.ticket.code !== code
      : !holder.guest && holder.reservation.checkinCode !== code;
  return replaced ? undefined : { ...holder, venue };
}

async function friendsOf(work: Work, { id, hostId, partyIds }: Reservation): Promise<Guest[]> {
  const refs = partyIds.filter((userId) => userId !== hostId).map((userId) => guests(id).doc(userId));
  return (await work.peek(...refs)).filter((guest) => guest !== undefined);
}

/** How many friends of the party that this code admits have not used their own pass. */
export async function unusedPasses(work: Work, holder: Holder): Promise<number> {
  if ('ticket' in holder || holder.guest) return 0;
  return (await friendsOf(work, holder.reservation)).filter((guest) => guest.arrivedAt === null).length;
}

export async function hasLostTable(work: Work, holder: Holder): Promise<boolean> {
  if ('ticket' in holder || holder.reservation.status !== 'no_show') return false;
  const [slot] = await work.peek(slotRef(holder.reservation));
  const table = await work.get(tables(holder.reservation.venueId).doc(holder.reservation.tableId));
  return slotState(slot, work.now) !== 'available' || isUnseated(holder.reservation, table);
}

/** Records how many of a party are in, with the status that follows from it. */
export async function setHeadcount(
  work: Work,
  holder: Holder,
  count: number,
  staffId: string,
): Promise<void> {
  const arrivals = arrivalsAt(holder.admission.bearer, count, staffId, work.now);
  if ('ticket' in holder) {
    const { id, qty } = holder.ticket;
    work.update(tickets().doc(id), { ...arrivals, status: count === qty ? 'used' : 'paid' });
    return;
  }

  const { reservation, guest } = holder;
  const status = count > 0 ? 'checked_in' : 'confirmed';
  if (status === reservation.status) amendReservation(work, reservation, arrivals);
  else await changeStatus(work, reservation, status, arrivals);

  const arrivedAt = count > reservation.arrivedCount ? work.now : null;
  const named = count === 0 ? await friendsOf(work, reservation) : guest ? [guest] : [];
  for (const { userId } of named) work.update(guests(reservation.id).doc(userId), { arrivedAt });
}
