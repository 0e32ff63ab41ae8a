import type { ReactNode } from 'react';
import { RequireSignIn } from '@/components/auth/RequireSignIn';
import { ProfileScreen } from '@/components/people/ProfileScreen';
import { VisitorProfile } from '@/components/people/VisitorProfile';

export default function ProfileRoute(): ReactNode {
  return (
    <RequireSignIn fallback={<VisitorProfile />}>
      <ProfileScreen />
    </RequireSignIn>
  );
}
