import type { ReactElement } from 'react';
import { RequireSignIn } from '@/components/auth/RequireSignIn';
import { FollowsScreen } from '@/components/social/FollowsScreen';

export default function PeopleRoute(): ReactElement {
  return (
    <RequireSignIn>
      <FollowsScreen />
    </RequireSignIn>
  );
}
