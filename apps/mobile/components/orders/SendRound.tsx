import type { Reservation } from '@banquette/core/booking/schema';
import { totalOf } from '@banquette/core/orders/lines';
import { formatCount } from '@banquette/core/shared/format';
import { formatMoney, sumOf } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { FormError } from '@/components/ui/form/FormError';
import { IconButton } from '@/components/ui/IconButton';
import { toast } from '@/components/ui/toast';
import { useSendRound } from '@/hooks/orders/useSendRound';
import { setRound, type Round } from '@/store/rounds';

export function SendRound({ reservation, round }: { reservation: Reservation; round: Round }): ReactElement {
  const send = useSendRound(reservation.id, () => toast.success('Order sent'));
  const unconfirmed = round.state === 'unconfirmed';
  const count = sumOf(round.items, ({ qty }) => qty);
  const total = formatMoney(totalOf({ items: round.items, adjustments: [] }), reservation.currency);

  async function discard(): Promise<void> {
    const message = unconfirmed
      ? 'If it did arrive, it stays on the tab.'
      : `${formatCount(count, 'item')} will not be sent.`;
    const sure = await confirm({ title: 'Clear this round?', message, confirmLabel: 'Clear', danger: true });
    if (sure) setRound(reservation.id, undefined);
  }

  return (
    <>
      {unconfirmed ? (
        <Banner title="Not confirmed" message="The connection dropped. Send it again: it will count once." />
      ) : (
        <FormError error={send.error} />
      )}
      <View className="flex-row items-center gap-2">
        <Button
          label={unconfirmed ? 'Send again' : `Send ${total}`}
          loading={round.state === 'sending'}
          onPress={() => send.mutate(round)}
          className="flex-1"
        />
        <IconButton
          icon="trash-outline"
          label="Clear this round"
          size="large"
          disabled={round.state === 'sending'}
          onPress={discard}
        />
      </View>
    </>
  );
}
