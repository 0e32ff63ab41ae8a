import type { ReactNode } from 'react';
import { RequireSignIn } from '@/components/auth/RequireSignIn';
import { NotificationSettingsScreen } from '@/components/notifications/NotificationSettingsScreen';

export default function NotificationSettingsRoute(): ReactNode {
  return (
    <RequireSignIn>
      <NotificationSettingsScreen />
    </RequireSignIn>
  );
}
