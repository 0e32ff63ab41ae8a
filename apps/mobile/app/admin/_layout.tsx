import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { RequirePlatformAdmin } from '@/components/admin/RequirePlatformAdmin';
import { RequireSignIn } from '@/components/auth/RequireSignIn';

export default function AdminLayout(): ReactElement {
  return (
    <RequireSignIn>
      <RequirePlatformAdmin>
        <Stack screenOptions={{ headerShown: false, animation: 'none' }} />
      </RequirePlatformAdmin>
    </RequireSignIn>
  );
}
