import type { z } from 'zod';
import { adminCalls, adminReasons } from './admin/calls';
import { analyticsCalls, analyticsReasons } from './analytics/calls';
import { authCalls, authReasons } from './auth/calls';
import { bookingCalls, bookingReasons } from './booking/calls';
import { commonCalls, commonReasons } from './contract/common';
import { doorCalls, doorReasons } from './door/calls';
import { eventsCalls, eventsReasons } from './events/calls';
import { finderCalls, finderReasons } from './finder/calls';
import { floorplanCalls, floorplanReasons } from './floorplan/calls';
import { menuCalls, menuReasons } from './menu/calls';
import { moderationCalls } from './moderation/calls';
import { nightsCalls, nightsReasons } from './nights/calls';
import { notificationsCalls, notificationsReasons } from './notifications/calls';
import { ordersCalls, ordersReasons } from './orders/calls';
import { partyCalls, partyReasons } from './party/calls';
import { paymentsCalls, paymentsReasons } from './payments/calls';
import { peopleCalls, peopleReasons } from './people/calls';
import { photosCalls, photosReasons } from './photos/calls';
import { socialCalls } from './social/calls';
import { staffCalls, staffReasons } from './staff/calls';
import { ticketsCalls, ticketsReasons } from './tickets/calls';
import { venuesCalls, venuesReasons } from './venues/calls';
import { waitlistCalls, waitlistReasons } from './waitlist/calls';

/** Every callable. The server's wrapper and the app's client are both typed from this. */
export const contract = {
  ...commonCalls,
  ...adminCalls,
  ...analyticsCalls,
  ...authCalls,
  ...bookingCalls,
  ...doorCalls,
  ...eventsCalls,
  ...finderCalls,
  ...floorplanCalls,
  ...menuCalls,
  ...moderationCalls,
  ...nightsCalls,
  ...notificationsCalls,
  ...ordersCalls,
  ...partyCalls,
  ...paymentsCalls,
  ...peopleCalls,
  ...photosCalls,
  ...socialCalls,
  ...staffCalls,
  ...ticketsCalls,
  ...venuesCalls,
  ...waitlistCalls,
};

/** Every reason for which a call is refused, with its sentence. */
export const reasons = {
  ...commonReasons,
  ...adminReasons,
  ...analyticsReasons,
  ...authReasons,
  ...bookingReasons,
  ...doorReasons,
  ...eventsReasons,
  ...finderReasons,
  ...floorplanReasons,
  ...menuReasons,
  ...nightsReasons,
  ...notificationsReasons,
  ...ordersReasons,
  ...partyReasons,
  ...paymentsReasons,
  ...peopleReasons,
  ...photosReasons,
  ...staffReasons,
  ...ticketsReasons,
  ...venuesReasons,
  ...waitlistReasons,
};

export type Contract = typeof contract;
export type CallName = keyof Contract;
export type CallInput<Name extends CallName> = z.input<Contract[Name]['input']>;
export type ParsedInput<Name extends CallName> = z.output<Contract[Name]['input']>;
export type CallOutput<Name extends CallName> = z.output<Contract[Name]['output']>;
export type Reason = keyof typeof reasons;

/** The `details` of a refused call. */
export interface RefusalDetails {
  reason: Reason;
  /** The input at fault, as a dotted path. */
  field?: string;
  /** A sentence that is more exact than the reason's own. */
  message?: string;
  [fact: string]: unknown;
}
