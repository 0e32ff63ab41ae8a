import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useSession } from '@/hooks/shared/useSession';
import { useMyRoles } from '@/hooks/staff/useMyRoles';

/** Profile's ways into the venue side of the app. */
export function OperationsRows(): ReactElement {
  const { isPlatformAdmin } = useSession();
  const hasRole = !!useMyRoles().data?.length;
  return (
    <RowGroup title="For venues">
      {hasRole && (
        <Row
          icon="speedometer-outline"
          label="Operations"
          hint="Run the night at your venue"
          onPress={() => router.push('/ops')}
        />
      )}
      <Row
        icon="storefront-outline"
        label="Open a venue"
        hint="List your club and sell its tables"
        onPress={() => router.push('/ops/new')}
      />
      {isPlatformAdmin && (
        <Row
          icon="shield-checkmark-outline"
          label="Platform admin"
          hint="Review venues and reports"
          onPress={() => router.push('/admin')}
        />
      )}
    </RowGroup>
  );
}
