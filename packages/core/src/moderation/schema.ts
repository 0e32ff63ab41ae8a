import * as z from 'zod';
import { idSchema, instantSchema, reasonSchema } from '../contract/fields';

/** `reports/{id}`. It exists only while it waits for a platform admin. */
export const reportSchema = z.object({
  id: idSchema,
  kind: z.enum(['review', 'person', 'venue']),
  targetId: idSchema,
  reporterId: idSchema,
  reason: reasonSchema,
  createdAt: instantSchema,
});
export type Report = z.infer<typeof reportSchema>;
export type ReportTarget = Pick<Report, 'kind' | 'targetId'>;

export function targetPath({ kind, targetId }: ReportTarget): string {
  return `${{ review: 'reviews', person: 'users', venue: 'venues' }[kind]}/${targetId}`;
}
