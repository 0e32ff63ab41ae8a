import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function NotFound(): ReactElement {
  return (
    <Screen wash>
      <EmptyState
        icon="compass-outline"
        title="This page does not exist"
        message="The link may be mistyped or out of date."
        action={{ label: 'Go to Discover', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
