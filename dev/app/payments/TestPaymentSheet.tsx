import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { BankApproval } from './BankApproval';
import { CardSheet } from './CardSheet';
import { useSheetStep } from './test-payment-sheet';

const INSETS = initialWindowMetrics?.insets ?? { top: 0, right: 0, bottom: 0, left: 0 };

/** Draws `testPaymentSheet`. Like a processor's own screens, it stands outside the app. */
export function TestPaymentSheet(): ReactElement {
  const { step } = useSheetStep();
  return (
    <SafeAreaInsetsContext value={INSETS}>
      {step?.kind === 'card' && <CardSheet {...step} />}
      {step?.kind === 'bank' && <BankApproval {...step} />}
    </SafeAreaInsetsContext>
  );
}
