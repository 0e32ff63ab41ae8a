import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TransferScreen } from '@/components/tickets/TransferScreen';

export default function TransferRoute(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <TransferScreen transferToken={token} />;
}
