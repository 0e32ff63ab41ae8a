import { router } from 'expo-router';
import { useEffect } from 'react';
import { toast } from '@/components/ui/toast';
import { useReminders } from '@/hooks/notifications/useReminders';
import type { PushService } from '@/lib/services/push';

/** Schedules reminders, shows those that arrive while the app is open, and opens the screen of a tapped one. */
export function PushLink({ push }: { push: PushService }): null {
  useReminders(push);
  useEffect(
    () =>
      push.onMessage(({ opened, path, title, body }) =>
        opened ? router.navigate(path) : toast.info(`${title}\n${body}`),
      ),
    [push],
  );
  return null;
}
