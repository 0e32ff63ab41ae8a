import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { BarHeader } from '@/components/ui/BarHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useWide } from '@/components/ui/useWide';
import { useOpsAccess } from '@/hooks/ops/useOpsAccess';
import { OpsVenueContext } from '@/hooks/ops/useOpsVenue';
import { OpsMenu } from './OpsMenu';

/** Lets a venue's team in, and puts the side menu beside their screens. */
export function OpsShell({ venueId, children }: { venueId: string; children: ReactNode }): ReactElement {
  const wide = useWide();
  const access = useOpsAccess(venueId);

  if (!access.data) {
    return (
      <Screen header={<BarHeader title="Operations" back="/profile" />}>
        <QueryView
          query={access}
          empty={
            <EmptyState
              icon="lock-closed-outline"
              title="You are not on this team"
              message="An admin of the venue can invite your e-mail address."
              action={{ label: 'Back to guest app', onPress: () => router.dismissTo('/profile') }}
            />
          }
        >
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  return (
    <OpsVenueContext value={access.data}>
      <View className="flex-1 flex-row bg-page">
        {wide && <OpsMenu className="w-[236px] border-r border-hairline xl:w-[260px]" />}
        <View className="flex-1">{children}</View>
      </View>
    </OpsVenueContext>
  );
}
