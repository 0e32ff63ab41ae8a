import { reservations } from '../kernel/collections';
import type { Feature } from '../kernel/feature';
import type { AnyRef } from '../kernel/work';
import { answerInvite, getInvite } from './answers';
import { changeBooking } from './changeBooking';
import { forgetGuest, removeGuest } from './leaving';
import { createInvite, inviteGuest, revokeInvite } from './links';
import { answerLate, reportLate } from './runningLate';
import { settleOpenShares, sharePayable } from './shares';

function theBooking({ reservationId }: { reservationId: string }): AnyRef[] {
  return [reservations().doc(reservationId)];
}

export const party = {
  calls: {
    createInvite,
    revokeInvite,
    inviteGuest,
    getInvite,
    answerInvite,
    removeGuest,
    changeBooking,
    reportLate,
    answerLate,
  },
  firstReads: {
    createInvite: theBooking,
    revokeInvite: theBooking,
    inviteGuest: theBooking,
    removeGuest: theBooking,
    changeBooking: theBooking,
    reportLate: theBooking,
    answerLate: theBooking,
  },
  payables: { share: sharePayable },
  reactions: {
    accountDeleted: forgetGuest,
    guestLeft: settleOpenShares,
    reservationCancelled: settleOpenShares,
  },
} satisfies Feature;
