import type { ReactElement } from 'react';
import { RequireSignIn } from '@/components/auth/RequireSignIn';
import { NewVenueScreen } from '@/components/venues/NewVenueScreen';

export default function NewVenueRoute(): ReactElement {
  return (
    <RequireSignIn>
      <NewVenueScreen />
    </RequireSignIn>
  );
}
