import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { BarHeader } from '@/components/ui/BarHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useLastVenue } from '@/hooks/ops/useLastVenue';

/** Opens the venue that the person last worked in. */
export function LastVenue(): ReactElement {
  const last = useLastVenue();
  return (
    <Screen header={<BarHeader title="Operations" back="/profile" />}>
      <QueryView
        query={last}
        quiet
        empty={
          <EmptyState
            icon="storefront-outline"
            title="You have no venue yet"
            message="Open your own, or ask a venue's admin to invite your e-mail address."
            action={{ label: 'Open a venue', onPress: () => router.replace('/ops/new') }}
          />
        }
      >
        {(venueId) => <Redirect href={`/ops/${venueId}`} />}
      </QueryView>
    </Screen>
  );
}
