/**
 * What a transaction can record for features to react to after the commit. A feature that needs a fact of its
 * own adds it to this interface with `declare module`.
 */
export interface Facts {
  reservationConfirmed: { reservationId: string };
  /** Of a confirmed booking. A hold that ends is not announced. */
  reservationCancelled: { reservationId: string };
  /** `moveId` tells one move of a booking from the next. */
  reservationMoved: { reservationId: string; moveId: string };
  tableFreed: { venueId: string; date: string; tableId: string };
  /** Something that a night's figures count has changed. */
  nightChanged: { venueId: string; date: string };
  /** Its status, profile, hours, tables or prices. */
  venueChanged: { venueId: string };
  venueClosed: { venueId: string };
  /** What a payment was for has ended unpaid, as far as we know. */
  paymentAbandoned: { paymentId: string };
  refundPromised: { paymentId: string; refundId: string };
  refundSent: { paymentId: string; refundId: string };
  emailVerified: { userId: string };
  accountDeleted: { userId: string; removeReviews: boolean; deletedAt: number };
  rankingChanged: { city: string };
}

export type Fact = { [Kind in keyof Facts]: { kind: Kind } & Facts[Kind] }[keyof Facts];

/** Recounts read a whole night or week, which no guest or door should wait for. They are left to the sweep. */
export const LEFT_TO_THE_SWEEP: Fact['kind'][] = ['nightChanged', 'rankingChanged'];
