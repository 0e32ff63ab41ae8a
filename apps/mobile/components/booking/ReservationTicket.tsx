import type { Reservation } from '@banquette/core/booking/schema';
import { canMove } from '@banquette/core/booking/states';
import { formatMoney } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { Divider } from '@/components/ui/Divider';
import { ErrorState } from '@/components/ui/ErrorState';
import { Facts } from '@/components/ui/Facts';
import { usePass } from '@/hooks/party/usePass';
import { useNow } from '@/hooks/shared/useNow';
import { useUserId } from '@/hooks/shared/useSession';
import { CodePlate } from './CodePlate';
import { tableHeading } from './headings';
import { TicketFrame } from './TicketFrame';
import { RESERVATION_TAGS } from './wording';

function OwnPass({ reservation }: { reservation: Reservation }): ReactElement {
  const { data: pass, error, retry } = usePass(reservation);
  if (error) return <ErrorState error={error} onRetry={retry} />;
  return <CodePlate code={pass?.code} caption="Your own pass. It gets you in without the host." />;
}

export function ReservationTicket({ reservation }: { reservation: Reservation }): ReactElement {
  const { status, currency } = reservation;
  const hosting = useUserId() === reservation.hostId;
  const now = useNow();
  // The stored status decides: a saved copy cannot know that its party was seated or given more time.
  const admits = status === 'checked_in' || canMove(reservation, 'checked_in', now);

  return (
    <TicketFrame {...tableHeading(reservation)} tag={RESERVATION_TAGS[status]}>
      {admits && (
        <>
          {hosting ? <CodePlate code={reservation.checkinCode} /> : <OwnPass reservation={reservation} />}
          <Divider dashed />
        </>
      )}
      <Facts
        className="px-5 py-3"
        items={[
          { label: 'Table', value: reservation.tableName },
          { label: 'Party', value: reservation.partySize },
          { label: 'Minimum', value: formatMoney(reservation.minSpendCents, currency) },
          { label: 'Paid', value: formatMoney(reservation.depositHeldCents, currency) },
        ]}
      />
    </TicketFrame>
  );
}
