import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarHeader } from '@/components/ui/BarHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import type { Live } from '@/hooks/shared/useLive';

interface BookingGateProps<Booking> {
  title: string;
  query: Live<Booking | null>;
  /** Draws the whole screen, once there is a booking to show. */
  children: (booking: Booking) => ReactNode;
}

/** The loading, missing and failed states of a screen about one reservation or ticket. */
export function BookingGate<Booking>({ title, query, children }: BookingGateProps<Booking>): ReactNode {
  if (query.data) return children(query.data);
  return (
    <Screen header={<BarHeader title={title} back="/bookings" />}>
      {query.error && <ErrorState error={query.error} onRetry={query.retry} />}
      {query.data === null && (
        <EmptyState
          icon="ticket-outline"
          title="This booking is not yours to see"
          message="It belongs to another account, or you are no longer on its guest list."
          action={{ label: 'Your bookings', onPress: () => router.dismissTo('/bookings') }}
        />
      )}
      {query.isLoading && (
        <View className="gap-5">
          <Skeleton className="h-[440px] rounded-card" />
          <SkeletonRows count={2} />
        </View>
      )}
    </Screen>
  );
}
