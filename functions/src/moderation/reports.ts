import { targetPath, type Report } from '@banquette/core/moderation/schema';
import { HOUR } from '@banquette/core/shared/dates';
import type { CollectionReference } from 'firebase-admin/firestore';
import { collection } from '../kernel/collections';
import type { Facts } from '../kernel/facts';
import type { Handler } from '../kernel/feature';
import { derivedId } from '../kernel/ids';
import { deleteAll } from '../kernel/pages';
import { limitRate } from '../kernel/rateLimit';
import { refuse } from '../kernel/refuse';
import { transact } from '../kernel/transact';
import { hide } from './hide';

const reports = (): CollectionReference<Report> => collection('reports');

export const sendReport: Handler<'sendReport'> = (input, call) =>
  transact(call, async (work) => {
    const [target] = await work.peek({ path: targetPath(input) });
    if (!target) refuse('not-found');
    await limitRate(work, 'report', call.userId, { max: 30, perMs: HOUR });
    // Reporting the same thing again replaces the earlier report.
    const id = derivedId(call.userId, targetPath(input));
    work.set(reports().doc(id), { ...input, id, reporterId: call.userId, createdAt: work.now });
    return {};
  });

export const resolveReport: Handler<'resolveReport'> = async ({ reportId, action }, call) => {
  const { kind, targetId } = await transact(call, async (work) => {
    const report = await work.need(reports().doc(reportId));
    if (action === 'hide') await hide(work, report, call.userId);
    work.delete(reports().doc(reportId));
    return report;
  });
  if (action === 'hide')
    await deleteAll(reports().where('targetId', '==', targetId).where('kind', '==', kind));
  return {};
};

export async function forgetReports({ userId }: Facts['accountDeleted']): Promise<void> {
  await deleteAll(reports().where('reporterId', '==', userId));
  await deleteAll(reports().where('targetId', '==', userId));
}
