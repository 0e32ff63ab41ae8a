import * as z from 'zod';
import { idSchema, instantSchema } from '../contract/fields';

/** `users/{uid}/notifications/{id}` */
export const notificationSchema = z.object({
  id: idSchema,
  kind: z.enum([
    'confirmed',
    'changed',
    'cancelled',
    'refund',
    'ticket',
    'waitlist',
    'invite',
    'rsvp',
    'staff',
    'venue',
  ]),
  title: z.string(),
  body: z.string(),
  /** The route that it opens. */
  path: z.string(),
  /** Another person whom the text names. The notification goes when their account does. */
  aboutUserId: idSchema.nullable(),
  read: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationKind = Notification['kind'];

/** `users/{uid}/private/settings`, which exists once the person has changed one. */
export const notificationSettingsSchema = z.object({
  bookings: z.boolean(),
  invites: z.boolean(),
  venues: z.boolean(),
  reminders: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  bookings: true,
  invites: true,
  venues: true,
  reminders: true,
};

/** The setting that lets each kind out by mail or SMS. A party's RSVPs would be too many. */
const SETTING_OF: Record<NotificationKind, keyof NotificationSettings | null> = {
  confirmed: 'bookings',
  changed: 'bookings',
  cancelled: 'bookings',
  refund: 'bookings',
  ticket: 'bookings',
  waitlist: 'bookings',
  invite: 'invites',
  rsvp: null,
  staff: 'venues',
  venue: 'venues',
};

/** Every notification reaches the inbox. This says whether it also goes by mail or SMS. */
export function isSentOut(kind: NotificationKind, settings: NotificationSettings): boolean {
  const setting = SETTING_OF[kind];
  return setting !== null && settings[setting];
}
