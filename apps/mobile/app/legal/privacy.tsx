import type { ReactNode } from 'react';
import { LegalScreen } from '@/components/legal/LegalScreen';
import { privacy } from '@/components/legal/privacy';

export default function PrivacyRoute(): ReactNode {
  return <LegalScreen text={privacy} />;
}
