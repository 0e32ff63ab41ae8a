import type { z } from 'zod';
import type { Permission } from '../staff/roles';

/**
 * Who may make a call. A permission is checked at the venue that the input names, by `venueId` or by the
 * id of something that it owns.
 */
export type Access = 'anyone' | 'signed-in' | 'platform-admin' | Permission;

export interface CallSpec {
  access: Access;
  input: z.ZodType<object>;
  output: z.ZodType<object>;
}

export type Calls = Record<string, CallSpec>;

/** Each reason for a refusal, with the sentence that the app shows for it. */
export type Reasons = Record<string, string>;
