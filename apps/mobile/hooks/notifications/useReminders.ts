import { remindersFor } from '@banquette/core/notifications/reminders';
import { useEffect } from 'react';
import { useLiveQuery } from '@/hooks/shared/useLive';
import { useDb, useServices } from '@/hooks/shared/useServices';
import { useUserId } from '@/hooks/shared/useSession';
import { bookingsToRemind } from '@/lib/api/notifications';
import { serverNow } from '@/lib/clock';
import { setReminders } from '@/lib/reminders';
import type { PushService } from '@/lib/services/push';
import { onAccountChange } from '@/store/account';
import { useNotificationSettings } from './useNotificationSettings';

/** Keeps the device's scheduled reminders in step with the person's confirmed bookings. */
export function useReminders(push: PushService): void {
  const { crashReports } = useServices();
  const db = useDb();
  const userId = useUserId();
  const wanted = useNotificationSettings().data?.reminders;
  const bookings = useLiveQuery(['reminders'], userId ? bookingsToRemind(db, userId) : null).data;

  useEffect(() => {
    if (!userId || !bookings || wanted === undefined) return;
    const reminders = wanted ? bookings.flatMap((booking) => remindersFor(booking, userId, serverNow())) : [];
    setReminders(push, reminders).catch((error: unknown) => crashReports?.capture(error));
  }, [push, crashReports, userId, bookings, wanted]);

  useEffect(
    () =>
      onAccountChange(() => setReminders(push, []).catch((error: unknown) => crashReports?.capture(error))),
    [push, crashReports],
  );
}
