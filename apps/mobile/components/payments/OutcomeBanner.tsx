import type { ComponentProps, ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import type { PaymentOutcome } from '@/lib/payment-attempt';

const NOTICES: Partial<Record<PaymentOutcome, ComponentProps<typeof Banner>>> = {
  failed: {
    tone: 'danger',
    title: 'Your payment was declined',
    message: 'Nothing was charged. Try another card or a wallet.',
  },
  pending: {
    icon: 'time-outline',
    title: 'We could not confirm your payment',
    message: 'It is safe to try again: you are never charged twice.',
  },
  requires_action: {
    icon: 'shield-outline',
    title: 'Your bank needs your approval',
    message: 'Nothing was charged. Pay again to approve it.',
  },
  refunded: {
    tone: 'info',
    title: 'Your payment came too late',
    message: 'The booking had changed by then, so it is refunded in full.',
  },
};

export function OutcomeBanner({ outcome }: { outcome: PaymentOutcome | undefined }): ReactNode {
  const notice = outcome && NOTICES[outcome];
  return notice && <Banner {...notice} />;
}
