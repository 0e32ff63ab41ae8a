import type { Reservation } from '@banquette/core/booking/schema';
import { isPartyOpen } from '@banquette/core/party/invite';
import { canShareDeposit, shareOf } from '@banquette/core/party/shares';
import { formatCount } from '@banquette/core/shared/format';
import { formatMoney } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { toast } from '@/components/ui/toast';
import { useCall } from '@/hooks/shared/useCall';
import { useNow } from '@/hooks/shared/useNow';
import { useUserId } from '@/hooks/shared/useSession';

/** Lets the host ask friends for a share of the deposit. */
export function ChipInSwitch({ reservation }: { reservation: Reservation }): ReactElement | null {
  const { id: reservationId, chipIn, sharePaymentIds, currency } = reservation;
  const hosting = useUserId() === reservation.hostId;
  const now = useNow();
  const change = useCall('changeBooking', { onError: (error) => toast.error(error.message) });
  if (!hosting || !isPartyOpen(reservation, now) || !canShareDeposit(reservation)) return null;

  const share = formatMoney(shareOf(reservation), currency);
  const paid = sharePaymentIds.length;
  return (
    <RowGroup>
      {paid > 0 ? (
        <Row
          icon="people-outline"
          label={`Friends chip in ${share} each`}
          hint={`${formatCount(paid, 'friend has', 'friends have')} paid, so ${formatMoney(paid * shareOf(reservation), currency)} comes back to you.`}
        />
      ) : (
        <SwitchRow
          icon="people-outline"
          label="Ask friends to chip in"
          hint={`Each can pay ${share} of the deposit, which is refunded to you.`}
          value={change.isPending ? !!change.variables.chipIn : chipIn !== null}
          disabled={change.isPending}
          onChange={(ask) => change.mutate({ reservationId, chipIn: ask })}
        />
      )}
    </RowGroup>
  );
}
