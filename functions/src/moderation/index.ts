import type { Feature } from '../kernel/feature';
import { forgetReports, resolveReport, sendReport } from './reports';

export const moderation = {
  calls: { sendReport, resolveReport },
  reactions: { accountDeleted: forgetReports },
} satisfies Feature;
