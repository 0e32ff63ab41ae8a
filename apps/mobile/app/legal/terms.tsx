import type { ReactNode } from 'react';
import { LegalScreen } from '@/components/legal/LegalScreen';
import { terms } from '@/components/legal/terms';

export default function TermsRoute(): ReactNode {
  return <LegalScreen text={terms} />;
}
