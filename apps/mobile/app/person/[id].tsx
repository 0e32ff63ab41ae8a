import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RequireSignIn } from '@/components/auth/RequireSignIn';
import { PersonScreen } from '@/components/social/PersonScreen';

export default function PersonRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSignIn>
      <PersonScreen userId={id} />
    </RequireSignIn>
  );
}
