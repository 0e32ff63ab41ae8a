import type { ReactElement } from 'react';
import { RequireSignIn } from '@/components/auth/RequireSignIn';
import { BlockedScreen } from '@/components/social/BlockedScreen';

export default function BlockedRoute(): ReactElement {
  return (
    <RequireSignIn>
      <BlockedScreen />
    </RequireSignIn>
  );
}
