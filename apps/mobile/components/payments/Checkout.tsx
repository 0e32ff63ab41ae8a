import { isLiveHold } from '@banquette/core/booking/states';
import { reasons } from '@banquette/core/contract';
import { SECOND } from '@banquette/core/shared/dates';
import { formatMoney } from '@banquette/core/shared/money';
import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { BarHeader } from '@/components/ui/BarHeader';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { Screen } from '@/components/ui/Screen';
import { toast } from '@/components/ui/toast';
import type { Action } from '@/components/ui/types';
import { useOnBackOut } from '@/hooks/payments/useOnBackOut';
import { useOwnPayment } from '@/hooks/payments/useOwnPayment';
import { usePay, type Purchase } from '@/hooks/payments/usePay';
import { useNow } from '@/hooks/shared/useNow';
import { useServices } from '@/hooks/shared/useServices';
import { haptics } from '@/lib/design/haptics';
import { outcomeOnRecord } from '@/lib/payment-attempt';
import { CountdownRing } from './CountdownRing';
import { HoldEnded } from './HoldEnded';
import { OutcomeBanner } from './OutcomeBanner';

interface Hold {
  status: string;
  holdExpiresAt: number | null;
  /** Lets go of what is held, when the guest backs out. */
  release: () => Promise<unknown>;
  /** Offered once the hold has ended. */
  again: Action;
}

interface CheckoutProps extends Purchase {
  /** Left out where nothing is held, as for a share. */
  hold?: Hold;
  back: Href;
  paidMessage: string;
  /** The summary of what is bought. */
  children: ReactNode;
}

/**
 * The one screen on which deposits, tickets and shares are paid. Its owner leaves it when the server's
 * document says "paid", which also covers a payment whose answer was lost.
 */
export function Checkout({ hold, back, paidMessage, children, ...purchase }: CheckoutProps): ReactElement {
  const { amountCents, currency } = purchase.prompt;
  const { paymentSheet } = useServices();
  const now = useNow(SECOND);
  const recorded = outcomeOnRecord(useOwnPayment(purchase.subject));
  const pay = usePay(purchase, {
    onSuccess(outcome) {
      if (outcome === 'succeeded') toast.success(paidMessage);
      else if (outcome === 'failed') haptics.error();
      else if (outcome !== 'dismissed') haptics.warning();
    },
    onError: haptics.error,
  });

  const paid = pay.data === 'succeeded';
  const busy = pay.isPending || paid;
  const holding = !!hold && isLiveHold(hold, now);

  useOnBackOut(() => {
    if (!holding || paid) return;
    hold
      .release()
      .catch(() => toast.info('We could not release your hold. It ends by itself in a few minutes.'));
  });

  const header = (
    <BarHeader
      title="Checkout"
      back={back}
      right={holding && <CountdownRing expiresAt={hold.holdExpiresAt ?? 0} />}
    />
  );
  if (hold && !holding && !busy) {
    return (
      <Screen header={header}>
        <HoldEnded
          outcome={recorded ?? pay.data}
          amount={formatMoney(amountCents, currency)}
          again={hold.again}
        />
      </Screen>
    );
  }

  const notSetUp = amountCents > 0 && !paymentSheet;
  const footer = (
    <>
      {notSetUp && <Banner message={reasons['payments-not-configured']} />}
      <FormError error={pay.error} />
      <OutcomeBanner outcome={pay.isIdle ? recorded : pay.data} />
      <Button
        label={amountCents > 0 ? `Pay ${formatMoney(amountCents, currency)}` : 'Confirm'}
        icon={amountCents > 0 ? 'lock-closed' : undefined}
        loading={busy}
        disabled={notSetUp}
        onPress={() => pay.mutate()}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}
