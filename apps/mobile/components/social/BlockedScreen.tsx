import type { ReactElement } from 'react';
import { BarHeader } from '@/components/ui/BarHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useBlocks } from '@/hooks/social/useBlocks';
import { PersonRowById } from './PersonRow';

export function BlockedScreen(): ReactElement {
  return (
    <Screen header={<BarHeader title="Blocked people" back="/profile" />}>
      <QueryView
        query={useBlocks()}
        empty={
          <EmptyState
            icon="ban-outline"
            title="Nobody is blocked"
            message="You can block someone from their profile."
          />
        }
      >
        {(blocks) => blocks.map(({ blockedId }) => <PersonRowById key={blockedId} userId={blockedId} />)}
      </QueryView>
    </Screen>
  );
}
