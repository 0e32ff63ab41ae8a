import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Action } from '@/components/ui/types';
import type { PaymentOutcome } from '@/lib/payment-attempt';

interface HoldEndedProps {
  outcome: PaymentOutcome | undefined;
  amount: string;
  again: Action;
}

function aboutTheMoney({ outcome, amount }: HoldEndedProps): string {
  if (outcome === 'refunded')
    return `Your payment arrived after it had ended, so ${amount} is refunded in full.`;
  if (outcome === 'pending')
    return 'We are still checking your payment. If it came too late, it is refunded in full.';
  return 'Nothing was charged.';
}

export function HoldEnded(props: HoldEndedProps): ReactElement {
  return (
    <EmptyState
      icon="hourglass-outline"
      title="Your hold has ended"
      message={aboutTheMoney(props)}
      action={props.again}
    />
  );
}
