import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { RequireSignIn } from '@/components/auth/RequireSignIn';
import { useOperationsScreens } from '@/components/deferred/operationsScreen';
import { colors } from '@/lib/design/tokens';

/** The router tells one venue from another only where `[venueId]` is a whole route name, as it is in this stack. */
export default function OperationsLayout(): ReactElement {
  // Fetched while the person's role is checked.
  useOperationsScreens();
  return (
    <RequireSignIn>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }} />
    </RequireSignIn>
  );
}
