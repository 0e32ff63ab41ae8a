import type { ReactNode } from 'react';
import { RequireSignIn } from '@/components/auth/RequireSignIn';
import { ContactsScreen } from '@/components/people/ContactsScreen';

export default function ContactsRoute(): ReactNode {
  return (
    <RequireSignIn>
      <ContactsScreen />
    </RequireSignIn>
  );
}
