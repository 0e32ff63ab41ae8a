import type { CallInput, CallName } from '@banquette/core/contract';
import { standIns } from '../../../dev/functions/src/services';
import { NIGHT, START } from '../../support/clock';
import { wholeDatabase } from '../../support/database';
import { NEW_VENUE, openAccounts, openVenue, serverWith, tablesInARow } from '../../support/in-process';

const PROJECT = 'demo-banquette-contract';

/**
 * The least that a caller must be. `host` is the person whose booking, ticket or payment the request names, and
 * `person` is anyone signed in.
 */
export type Caller = 'visitor' | 'person' | 'host' | 'staff' | 'manager' | 'admin' | 'platform';

/** A venue in full swing, and a well-formed request for every call. Each account's id says what it is. */
export async function setScene() {
  const server = serverWith({ ...standIns, clock: { now: () => START } }, PROJECT);
  const { call } = server;
  const database = wholeDatabase(PROJECT);
  await database.clear();
  await openAccounts(server, [
    'person',
    'host',
    'friend',
    'staff',
    'manager',
    'admin',
    'revoked',
    'rival',
    'platform',
  ]);
  const rival = await openVenue(server, 'rival', 1, {});
  const venue = await openVenue(server, 'admin', 2, { staff: 'staff', manager: 'manager', revoked: 'admin' });
  const { venueId, menuItemId, eventId } = venue;
  await call('admin', 'revokeStaff', { venueId, userId: 'revoked' });

  const [bookedId, tableId] = venue.tableIds as [string, string];
  const date = NIGHT;
  const { reservationId } = await call('host', 'holdTable', { tableId: bookedId, date, partySize: 4 });
  const { ticketId } = await call('host', 'holdTickets', { eventId, qty: 2 });
  let paymentId = '';
  for (const subject of [{ ticketId }, { reservationId }]) {
    ({ paymentId } = await call('host', 'startPayment', subject));
    await call('host', 'confirmPayment', { paymentId, methodToken: 'test_ok' });
  }
  const { inviteToken } = await call('host', 'createInvite', { reservationId });
  await call('friend', 'answerInvite', { inviteToken, rsvp: 'joined' });
  const { transferToken } = await call('host', 'createTransfer', { ticketId });

  const reason = 'Because';
  const code = 'K7M4XQ9P';
  const range = { venueId, from: date, to: date };
  const requests: { [Name in CallName]: [Caller, CallInput<Name>] } = {
    serverTime: ['visitor', {}],
    requestCode: ['visitor', { contact: 'new@example.com', country: 'US' }],
    verifyCode: [
      'visitor',
      { contact: 'new@example.com', code: '123456', displayName: 'New', homeCity: 'berlin' },
    ],
    findTables: ['visitor', { city: 'chicago', date, partySize: 2, after: { lowestCents: 0, id: 'a' } }],
    getRanking: ['visitor', { city: 'chicago' }],
    getInvite: ['visitor', { inviteToken }],
    getTransfer: ['visitor', { transferToken }],

    addContact: ['person', { contact: '+13125550142', code: '123456' }],
    holdTable: ['person', { tableId, date, partySize: 2, arriveTime: '23:00', requestId: 'r' }],
    holdTickets: ['person', { eventId, qty: 1 }],
    answerInvite: ['person', { inviteToken, rsvp: 'joined' }],
    claimTransfer: ['person', { transferToken }],
    joinWaitlist: ['person', { venueId, date, partySize: 2, ceilingCents: 90_000 }],
    leaveWaitlist: ['person', { venueId, date }],
    createVenue: ['person', { ...NEW_VENUE, genres: ['House'] }],
    uploadPhoto: ['person', { base64: 'AAAA', kind: 'portrait' }],
    getFeed: ['person', { actorId: 'person', after: { createdAt: 1, id: 'a' } }],
    setBlocked: ['person', { userId: 'friend', blocked: true }],
    sendReport: ['person', { kind: 'venue', targetId: venueId, reason }],
    markNotificationsRead: ['person', { notificationIds: ['n'] }],
    previewDeletion: ['person', {}],
    deleteAccount: ['person', { removeReviews: true }],

    releaseHold: ['host', { reservationId }],
    saveNote: ['host', { reservationId, note: 'Birthday' }],
    cancelReservation: ['host', { reservationId, expectedRefundCents: 10_000 }],
    startPayment: ['host', { reservationId }],
    confirmPayment: ['host', { paymentId, methodToken: 'test_ok' }],
    createInvite: ['host', { reservationId }],
    revokeInvite: ['host', { reservationId }],
    inviteGuest: ['host', { reservationId, userId: 'staff' }],
    removeGuest: ['host', { reservationId, userId: 'friend' }],
    changeBooking: ['host', { reservationId, partySize: 5, arriveTime: '23:00', chipIn: true }],
    reportLate: ['host', { reservationId, arriveTime: '23:00' }],
    releaseTickets: ['host', { ticketId }],
    returnTickets: ['host', { ticketId }],
    createTransfer: ['host', { ticketId }],
    withdrawTransfer: ['host', { ticketId }],

    acceptRole: ['staff', { venueId }],
    checkIn: ['staff', { venueId, code, count: 1 }],
    correctCheckIn: ['staff', { venueId, code, from: 1, to: 0 }],
    addBooking: ['staff', { source: 'phone', name: 'Lee', partySize: 2, tableId, date }],
    moveReservation: ['staff', { reservationId, tableId }],
    endBooking: ['staff', { reservationId, status: 'no_show' }],
    answerLate: ['staff', { reservationId, arriveAt: START, accept: true }],
    placeOrder: ['staff', { reservationId, items: [{ menuItemId, qty: 1 }] }],
    settleTab: ['staff', { reservationId, method: 'cash', amountCents: 1, outstandingCents: 1 }],

    adjustOrder: ['manager', { reservationId, orderId: 'o', menuItemId, kind: 'void', qty: 1, reason }],
    undoSettlement: ['manager', { reservationId, settlementId: 's', reason }],
    refundDeposit: ['manager', { reservationId, amountCents: 100, reason }],
    saveFloorplan: [
      'manager',
      { venueId, tables: tablesInARow(1).map((table) => ({ ...table, id: bookedId })) },
    ],
    closeTable: ['manager', { tableId, date, refund: { reason, reservationIds: [reservationId] } }],
    saveSpecialNight: [
      'manager',
      { venueId, date, special: { name: 'Gala', hours: { open: '21:00', close: '08:00' } } },
    ],
    savePrices: [
      'manager',
      { venueId, when: date, prices: { [tableId]: { minSpendCents: 9, depositCents: 1 } } },
    ],
    saveMenuItem: ['manager', { ...venue.item, id: menuItemId }],
    deleteMenuItem: ['manager', { venueId, id: menuItemId }],
    saveMenuCategory: ['manager', { venueId, name: 'Wine', was: 'Bottles' }],
    deleteMenuCategory: ['manager', { venueId, name: 'Bottles' }],
    reorderMenu: ['manager', { venueId, categories: ['Bottles'], itemIds: [menuItemId] }],
    saveEvent: ['manager', { ...venue.event, eventId, lineup: ['DJ Halo'] }],
    deleteEvent: ['manager', { eventId }],
    getAnalytics: ['manager', range],
    exportCsv: ['manager', { ...range, kind: 'bookings' }],

    updateVenue: ['admin', { ...NEW_VENUE, venueId, cancelHours: 48, taxPercent: 8 }],
    submitVenue: ['admin', { venueId }],
    closeVenue: ['admin', { venueId, reason }],
    listStaff: ['admin', { venueId }],
    inviteStaff: ['admin', { venueId, email: 'door@example.com', role: 'staff' }],
    withdrawInvitation: ['admin', { venueId, email: 'door@example.com' }],
    changeRole: ['admin', { venueId, userId: 'staff', role: 'admin' }],
    revokeStaff: ['admin', { venueId, userId: 'staff' }],

    publishVenue: ['platform', { venueId }],
    sendVenueBack: ['platform', { venueId, reason }],
    suspendVenue: ['platform', { venueId, reason }],
    setPayoutStatus: ['platform', { venueId, status: 'active' }],
    resolveReport: ['platform', { reportId: 'r', action: 'hide' }],
  };

  /** "ok", the reason of a refusal, or the error that a client would see as `internal`. */
  const outcomeOf = (caller: string, name: CallName, input: unknown): Promise<string> =>
    call(caller === 'visitor' ? null : caller, name, input as never).then(
      () => 'ok',
      (error) => error.details?.reason ?? `internal: ${error.message}`,
    );

  return { requests, outcomeOf, database, rival };
}
