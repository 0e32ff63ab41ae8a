import type { ReactNode } from 'react';
import { RequireSignIn } from '@/components/auth/RequireSignIn';
import { InboxScreen } from '@/components/notifications/InboxScreen';

export default function InboxRoute(): ReactNode {
  return (
    <RequireSignIn>
      <InboxScreen />
    </RequireSignIn>
  );
}
