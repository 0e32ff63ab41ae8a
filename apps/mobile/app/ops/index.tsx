import type { ReactElement } from 'react';
import { RequireSignIn } from '@/components/auth/RequireSignIn';
import { LastVenue } from '@/components/ops/LastVenue';

export default function OperationsRoute(): ReactElement {
  return (
    <RequireSignIn>
      <LastVenue />
    </RequireSignIn>
  );
}
