import { PAYOUT_STATUS_NAMES, type Payout } from '@banquette/core/venues/payout';
import { audit } from '../audit/record';
import { collection, venues } from '../kernel/collections';
import type { Call } from '../kernel/context';
import type { Handler } from '../kernel/feature';
import { randomId } from '../kernel/ids';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import { notify } from '../notifications/notify';
import { adminsOf } from '../staff/team';
import { changeVenueStatus } from '../venues/status';

const DECISIONS = {
  published: { what: 'Published the venue', news: 'is live on Banquette' },
  draft: { what: 'Sent the venue back for changes', news: 'needs changes before it goes live' },
  suspended: { what: 'Suspended the venue', news: 'has been suspended' },
};

function decide(
  call: Call,
  venueId: string,
  status: keyof typeof DECISIONS,
  reason?: string,
): Promise<Record<string, never>> {
  const { what, news } = DECISIONS[status];
  return transact(call, async (work) => {
    const venue = await work.need(venues().doc(venueId));
    if (venue.status === 'draft' && status === 'published') refuse('venue-not-submitted');
    if (!changeVenueStatus(work, venue, { status, actorId: call.userId, what, reason })) return {};

    const adminIds = (await adminsOf(venueId).get()).docs.map((doc) => doc.data().userId);
    await notify(work, adminIds, {
      kind: 'venue',
      key: randomId(),
      title: `${venue.name} ${news}`,
      body: reason ?? 'Guests can find it and book its tables.',
      path: `/ops/${venueId}`,
    });
    return {};
  });
}

export const publishVenue: Handler<'publishVenue'> = ({ venueId }, call) =>
  decide(call, venueId, 'published');

export const sendVenueBack: Handler<'sendVenueBack'> = ({ venueId, reason }, call) =>
  decide(call, venueId, 'draft', reason);

export const suspendVenue: Handler<'suspendVenue'> = ({ venueId, reason }, call) =>
  decide(call, venueId, 'suspended', reason);

export const setPayoutStatus: Handler<'setPayoutStatus'> = ({ venueId, status }, call) =>
  transact(call, async (work) => {
    const ref = collection<Payout>(`venues/${venueId}/private`).doc('payout');
    const [venue, payout] = await work.peek(venues().doc(venueId), ref);
    if (!venue) refuse('not-found');
    if (payout?.status === status) return {};

    work.set(ref, { status });
    const what = `Set the payout status to ${PAYOUT_STATUS_NAMES[status].toLowerCase()}`;
    audit(work, venueId, { actorId: call.userId, topic: 'money', what });
    return {};
  });
