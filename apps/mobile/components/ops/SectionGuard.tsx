import { LOWEST_ROLE } from '@banquette/core/staff/roles';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { OpsScreen } from './OpsScreen';
import { sectionOf } from './sections';

/** Mounts a screen only for a role that may use it, however the route was reached. */
export function SectionGuard({
  routeName,
  children,
}: {
  routeName: string;
  children: ReactElement;
}): ReactElement {
  const { venue, can } = useOpsVenue();
  const section = sectionOf(routeName);
  if (!section || can(section.permission)) return children;

  return (
    <OpsScreen title="No access">
      <EmptyState
        icon="lock-closed-outline"
        title={`This is for ${LOWEST_ROLE[section.permission]}s`}
        message="An admin of the venue can change your role."
        action={{ label: 'Go to Tonight', onPress: () => router.replace(`/ops/${venue.id}/tonight`) }}
      />
    </OpsScreen>
  );
}
