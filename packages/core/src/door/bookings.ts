import type { Reservation } from '../booking/schema';
import { isLive, statusAt } from '../booking/states';

export function partyName({ hostName, source }: Pick<Reservation, 'hostName' | 'source'>): string {
  return hostName || (source === 'walk-in' ? 'Walk-in' : 'Guest');
}

/** The venue is the host of a booking that staff entered, so staff may cancel it. */
export function isStaffEntered({ source }: Pick<Reservation, 'source'>): boolean {
  return source === 'walk-in' || source === 'phone';
}

export function canChangeTable(reservation: Reservation, now: number): boolean {
  return isLive(statusAt(reservation, now)) && now < reservation.closesAt;
}

/** A no-show forfeits the deposit, so nobody is marked as one before they are due. */
export function canMarkNoShow({ arriveAt }: Pick<Reservation, 'arriveAt'>, now: number): boolean {
  return now > arriveAt;
}
