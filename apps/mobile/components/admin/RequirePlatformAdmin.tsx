import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { BarHeader } from '@/components/ui/BarHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/shared/useSession';

export function RequirePlatformAdmin({ children }: { children: ReactNode }): ReactNode {
  const { isPlatformAdmin, account, error, retry } = useSession();
  if (isPlatformAdmin) return children;

  return (
    <Screen header={<BarHeader title="Platform admin" back="/profile" />}>
      <QueryView query={{ data: account ?? undefined, error, retry }}>
        {() => (
          <EmptyState
            icon="lock-closed-outline"
            title="This is for platform admins"
            message="They approve venues before guests see them."
            action={{ label: 'Go to Profile', onPress: () => router.dismissTo('/profile') }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
