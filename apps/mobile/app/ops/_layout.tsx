import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { RequireSignIn } from '@/components/auth/RequireSignIn';
import { colors } from '@/lib/design/tokens';

/** The router tells one venue from another only where `[venueId]` is a whole route name, as it is in this stack. */
export default function OperationsLayout(): ReactElement {
  return (
    <RequireSignIn>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }} />
    </RequireSignIn>
  );
}
