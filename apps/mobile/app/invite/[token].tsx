import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { InviteScreen } from '@/components/party/InviteScreen';

export default function InviteRoute(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <InviteScreen key={token} token={token} />;
}
