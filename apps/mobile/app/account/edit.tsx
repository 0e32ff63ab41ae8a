import type { ReactNode } from 'react';
import { RequireSignIn } from '@/components/auth/RequireSignIn';
import { EditProfileScreen } from '@/components/people/EditProfileScreen';

export default function EditProfileRoute(): ReactNode {
  return (
    <RequireSignIn>
      <EditProfileScreen />
    </RequireSignIn>
  );
}
