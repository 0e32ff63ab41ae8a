import type { ReactElement } from 'react';
import { PaymentCard } from '@/components/people/PaymentCard';
import { Section } from '@/components/ui/Section';
import { useOwnPayment } from '@/hooks/payments/useOwnPayment';
import type { PaymentSubject } from '@/lib/api/payments';

/** What the signed-in person paid for something and what came back, pending refunds included. */
export function PaymentReceipt({ subject }: { subject: PaymentSubject }): ReactElement | null {
  const payment = useOwnPayment(subject);
  if (!payment?.paidAt || payment.amountCents === 0) return null;
  return (
    <Section title="Your payment">
      <PaymentCard payment={payment} />
    </Section>
  );
}
