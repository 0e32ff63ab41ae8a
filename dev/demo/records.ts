import type { AuditEntry } from '@banquette/core/audit/schema';
import type { Reservation } from '@banquette/core/booking/schema';
import { confirmedWording } from '@banquette/core/notifications/wording';
import { HOUR } from '@banquette/core/shared/dates';
import { auditLog, collection } from '../../functions/src/kernel/collections';
import type { Context } from '../../functions/src/kernel/context';
import { transact } from '../../functions/src/kernel/transact';
import { inboxOf } from '../../functions/src/notifications/inbox';
import { demoLogins } from './logins';
import { HOME_VENUE_ID } from './venues';

const LOG: [hoursAgo: number, actor: keyof typeof demoLogins, topic: AuditEntry['topic'], what: string][] = [
  [2160, 'admin', 'venue', 'Created the venue'],
  [2159, 'admin', 'prices', 'Changed service from 0% to 20%'],
  [2158, 'admin', 'prices', 'Changed tax from 0% to 8%'],
  [2140, 'admin', 'venue', 'Submitted the venue for review'],
  [2115, 'platformAdmin', 'venue', 'Published the venue'],
  [2090, 'manager', 'roles', 'Joined the team with the role of manager'],
  [1700, 'staff', 'roles', 'Joined the team with the role of staff member'],
  [1500, 'manager', 'prices', 'Changed Maison Aubel Brut from $180.00 to $190.00'],
];

/** What the demo's past would have left behind: an audit log, the guest's inbox and a report. */
export function seedRecords(context: Context, history: Reservation[]): Promise<void> {
  const guestId = demoLogins.guest.userId;
  return transact(context, async (work) => {
    for (const [hoursAgo, actor, topic, what] of LOG) {
      const entry = {
        id: String(hoursAgo),
        actorId: demoLogins[actor].userId,
        createdAt: work.now - hoursAgo * HOUR,
      };
      work.set(auditLog(HOME_VENUE_ID).doc(entry.id), { ...entry, topic, what, subjectId: null, why: null });
    }
    for (const booking of history.filter(({ hostId }) => hostId === guestId)) {
      const { id, createdAt, status } = booking;
      const read = status === 'completed';
      work.set(inboxOf(guestId).doc(id), {
        ...confirmedWording(booking),
        id,
        aboutUserId: null,
        read,
        createdAt,
      });
    }
    work.set(collection<object>('reports').doc('demo'), {
      id: 'demo',
      kind: 'venue',
      targetId: 'low-tide',
      reporterId: guestId,
      reason: 'The dress code on the page is not the one at the door.',
      createdAt: work.now - 5 * HOUR,
    });
  });
}
