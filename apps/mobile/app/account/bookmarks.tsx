import type { ReactElement } from 'react';
import { RequireSignIn } from '@/components/auth/RequireSignIn';
import { BookmarksScreen } from '@/components/social/BookmarksScreen';

export default function BookmarksRoute(): ReactElement {
  return (
    <RequireSignIn>
      <BookmarksScreen />
    </RequireSignIn>
  );
}
