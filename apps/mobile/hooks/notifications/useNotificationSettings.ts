import {
  DEFAULT_NOTIFICATION_SETTINGS,
  notificationSettingsSchema,
  type NotificationSettings,
} from '@banquette/core/notifications/schema';
import type { UseMutationResult } from '@tanstack/react-query';
import { setDoc } from 'firebase/firestore';
import { useLiveDoc, type Live } from '@/hooks/shared/useLive';
import { useDb } from '@/hooks/shared/useServices';
import { useUserId } from '@/hooks/shared/useSession';
import { useWrite } from '@/hooks/shared/useWrite';
import { AppError } from '@/lib/api/errors';
import { settingsDoc } from '@/lib/api/notifications';

export function useNotificationSettings(): Live<NotificationSettings> {
  const db = useDb();
  const userId = useUserId();
  const live = useLiveDoc(userId ? settingsDoc(db, userId) : null);
  return { ...live, data: live.data === null ? DEFAULT_NOTIFICATION_SETTINGS : live.data };
}

export function useSaveNotificationSettings(): UseMutationResult<void, AppError, NotificationSettings> {
  const db = useDb();
  const userId = useUserId();
  return useWrite(async (settings: NotificationSettings) => {
    if (!userId) throw new AppError('signed-out');
    await setDoc(settingsDoc(db, userId), notificationSettingsSchema.parse(settings));
  });
}
