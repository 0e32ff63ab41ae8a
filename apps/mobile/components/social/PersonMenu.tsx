import type { User } from '@banquette/core/people/schema';
import { useState, type ReactElement } from 'react';
import { useReport } from '@/components/moderation/useReport';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { confirm } from '@/components/ui/confirm';
import { IconButton } from '@/components/ui/IconButton';
import { useIsBlocked, useSetBlocked } from '@/hooks/social/useBlocks';
import { showError } from './showError';

export function PersonMenu({ person }: { person: User }): ReactElement {
  const [open, setOpen] = useState(false);
  const report = useReport();
  const setBlocked = useSetBlocked();
  const blocked = useIsBlocked()(person.id);

  async function block(): Promise<void> {
    const agreed = await confirm({
      title: `Block ${person.displayName}?`,
      message: 'Neither of you can follow the other, and you no longer see their reviews. They are not told.',
      confirmLabel: 'Block',
      danger: true,
    });
    if (agreed) setBlocked.mutate({ userId: person.id, blocked: true }, { onError: showError });
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setOpen(true)} />
      <ActionSheet
        open={open}
        onClose={() => setOpen(false)}
        title={person.displayName}
        actions={[
          {
            label: 'Report',
            icon: 'flag-outline',
            onPress: () => report({ kind: 'person', targetId: person.id }),
          },
          ...(blocked
            ? []
            : [{ label: 'Block', icon: 'ban-outline' as const, danger: true, onPress: block }]),
        ]}
      />
    </>
  );
}
