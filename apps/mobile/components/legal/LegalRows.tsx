import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

export function LegalRows(): ReactNode {
  return (
    <RowGroup title="About Banquette">
      <Row icon="document-text-outline" label="Terms" onPress={() => router.push('/legal/terms')} />
      <Row icon="lock-closed-outline" label="Privacy policy" onPress={() => router.push('/legal/privacy')} />
    </RowGroup>
  );
}
