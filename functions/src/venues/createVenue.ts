import { HOUR } from '@banquette/core/shared/dates';
import { draftVenue } from '@banquette/core/venues/draft';
import { audit } from '../audit/record';
import { users, venues } from '../kernel/collections';
import type { Handler } from '../kernel/feature';
import { requestedId } from '../kernel/ids';
import { limitRate } from '../kernel/rateLimit';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import { roleRef } from '../staff/team';

const CREATE_RATE = { max: 100, perMs: HOUR };

export const createVenue: Handler<'createVenue'> = ({ requestId, ...settings }, call) => {
  const { userId } = call;
  const venueId = requestedId(userId, requestId);
  const ref = venues().doc(venueId);

  return transact(call, async (work) => {
    const [repeat] = await work.peek(ref);
    if (repeat) return { venueId };
    // Locked, so that an account cannot be deleted as it becomes a venue's only admin.
    if (!(await work.get(users().doc(userId)))) refuse('signed-out');
    await limitRate(work, 'createVenue', userId, CREATE_RATE);

    work.create(ref, draftVenue(venueId, settings, work.now));
    work.set(roleRef(venueId, userId), {
      venueId,
      userId,
      role: 'admin',
      invitationId: null,
      createdAt: work.now,
    });
    audit(work, venueId, { actorId: userId, topic: 'venue', what: 'Created the venue' });
    work.emit({ kind: 'venueChanged', venueId });
    return { venueId };
  });
};
