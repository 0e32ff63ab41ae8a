import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSignIn } from '@/components/auth/RequireSignIn';
import { DeleteAccountScreen } from '@/components/people/DeleteAccountScreen';

export default function DeleteAccountRoute(): ReactNode {
  // Whoever signs in after a deletion must not be brought back here.
  return (
    <RequireSignIn fallback={<Redirect href="/sign-in" />}>
      <DeleteAccountScreen />
    </RequireSignIn>
  );
}
