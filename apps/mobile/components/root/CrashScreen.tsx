import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { useServices } from '@/hooks/shared/useServices';
import { Frame } from './Frame';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashReports } = useServices();
  useEffect(() => crashReports?.capture(error), [crashReports, error]);
  return (
    <Frame>
      <View className="flex-1 justify-center px-5">
        <EmptyState
          icon="alert-circle-outline"
          title="This screen stopped working"
          message="Your bookings and payments are safe. Try again, or close Banquette and open it again."
          action={{ label: 'Try again', onPress: retry }}
        />
      </View>
    </Frame>
  );
}
