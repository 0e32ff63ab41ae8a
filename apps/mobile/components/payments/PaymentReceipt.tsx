import { REFUND_CAUSES } from '@banquette/core/notifications/wording';
import { outOfPocketCents } from '@banquette/core/payments/refunds';
import type { Payment } from '@banquette/core/payments/schema';
import { formatMoneyExact } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { LineItem } from '@/components/ui/LineItem';
import { Section } from '@/components/ui/Section';
import { useOwnPayment } from '@/hooks/payments/useOwnPayment';
import type { PaymentSubject } from '@/lib/api/payments';

const PURPOSES: Record<Payment['purpose'], string> = {
  deposit: 'Deposit',
  share: 'Your share',
  tickets: 'Tickets',
};

/** What the signed-in person paid for something and what came back, pending refunds included. */
export function PaymentReceipt({ subject }: { subject: PaymentSubject }): ReactElement | null {
  const payment = useOwnPayment(subject);
  if (!payment?.paidAt || payment.amountCents === 0) return null;

  const money = (cents: number): string => formatMoneyExact(cents, payment.currency);
  return (
    <Section title="Your payment">
      <Card className="gap-3">
        <LineItem label={PURPOSES[payment.purpose]} value={money(payment.amountCents)} />
        {payment.refunds.map(({ id, status, cause, amountCents }) => (
          <LineItem
            key={id}
            label={status === 'pending' ? 'Refund pending' : 'Refunded'}
            hint={REFUND_CAUSES[cause]}
            value={money(amountCents)}
            tone={status === 'pending' ? 'warning' : 'success'}
          />
        ))}
        {payment.refunds.length > 0 && (
          <>
            <Divider />
            <LineItem strong label="After refunds" value={money(outOfPocketCents(payment))} />
          </>
        )}
      </Card>
    </Section>
  );
}
