import * as z from 'zod';
import { idSchema, instantSchema } from '../contract/fields';

/** `venues/{venueId}/audit/{id}`. People appear by id alone, so that a deleted account leaves no name here. */
export const auditEntrySchema = z.object({
  id: idSchema,
  /** Null when the server acted on its own. */
  actorId: idSchema.nullable(),
  topic: z.enum(['roles', 'prices', 'money', 'door', 'venue']),
  what: z.string(),
  /** The person whom the change is about. */
  subjectId: idSchema.nullable(),
  why: z.string().nullable(),
  createdAt: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
