import type { ReactNode } from 'react';
import { LegalRows } from '@/components/legal/LegalRows';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TitleHeader } from '@/components/ui/TitleHeader';
import { useSignIn } from '@/hooks/shared/useSignIn';

export function VisitorProfile(): ReactNode {
  const signIn = useSignIn();
  return (
    <Screen tab wash header={<TitleHeader eyebrow="Just looking" title="Profile" />}>
      <EmptyState
        icon="person-outline"
        title="Make it your night"
        message="Sign in to book tables, bring friends or list your own venue."
        action={{ label: 'Sign in', onPress: signIn }}
      />
      <LegalRows />
    </Screen>
  );
}
