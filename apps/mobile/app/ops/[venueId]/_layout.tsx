import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OpsShell } from '@/components/ops/OpsShell';
import { SectionGuard } from '@/components/ops/SectionGuard';
import { colors } from '@/lib/design/tokens';

export default function VenueLayout(): ReactElement {
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  return (
    <OpsShell key={venueId} venueId={venueId}>
      <Stack
        screenOptions={{
          headerShown: false,
          animation: 'none',
          contentStyle: { backgroundColor: colors.page },
        }}
        screenLayout={({ route, children }) => <SectionGuard routeName={route.name}>{children}</SectionGuard>}
      />
    </OpsShell>
  );
}
