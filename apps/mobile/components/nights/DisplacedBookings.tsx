import type { Reservation } from '@banquette/core/booking/schema';
import { partyName } from '@banquette/core/door/bookings';
import { refundConsentSchema } from '@banquette/core/floorplan/calls';
import { formatCount, formatDate, formatTime } from '@banquette/core/shared/format';
import { formatMoney, sumOf } from '@banquette/core/shared/money';
import { useState, type ReactElement } from 'react';
import { MoveSheet } from '@/components/door/MoveSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { FormText } from '@/components/ui/form/FormText';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Blocked } from '@/hooks/nights/useGuardedChange';

interface DisplacedBookingsProps {
  blocked: Blocked;
  /** Tables that a booking cannot be moved to. Left out where no other table would help. */
  excludeIds?: string[];
}

const reasonFormSchema = refundConsentSchema.pick({ reason: true });

function hintOf({
  date,
  arriveAt,
  venue,
  tableName,
  partySize,
  status,
  depositHeldCents,
  currency,
}: Reservation): string {
  const paid = status === 'held' ? 'At checkout now' : `${formatMoney(depositHeldCents, currency)} paid`;
  return `${formatDate(date)}, ${formatTime(arriveAt, venue.timeZone)} · ${tableName}\n${formatCount(partySize, 'guest')} · ${status === 'checked_in' ? 'Seated' : paid}`;
}

/** The bookings in the way of a change. Each is moved or refunded before the change goes through. */
export function DisplacedBookings({ blocked, excludeIds }: DisplacedBookingsProps): ReactElement {
  const { bookings, refusedAt, isPending, error, retry, giveUp } = blocked;
  const { control, handleSubmit } = useZodForm(reasonFormSchema, { reason: '' });
  const [moving, setMoving] = useState<Reservation | null>(null);
  const [moves, setMoves] = useState<string[]>([]);
  // A booking that a later refusal lists again is in the way again.
  const moveOf = ({ id }: Reservation): string => `${refusedAt} ${id}`;

  function decide(left: Reservation[]): ReactElement {
    if (left.some(({ status }) => status === 'checked_in')) {
      return (
        <Banner message="A seated party cannot be cancelled. Move it, or end its booking on Tonight first." />
      );
    }
    const refundCents = sumOf(left, (booking) => booking.depositHeldCents);
    const refund =
      refundCents > 0 && left[0] ? ` and refund ${formatMoney(refundCents, left[0].currency)}` : '';
    return (
      <>
        <FormText
          control={control}
          name="reason"
          label="Reason for cancelling"
          hint="The guests are told this."
        />
        <Button
          label={`Cancel ${formatCount(left.length, 'booking')}${refund}`}
          variant="danger"
          loading={isPending}
          onPress={handleSubmit(({ reason }) => retry({ reason, reservationIds: left.map(({ id }) => id) }))}
        />
      </>
    );
  }

  return (
    <Sheet open onClose={giveUp} title="Bookings are in the way">
      <QueryView
        query={{ ...bookings, data: bookings.data?.filter((booking) => !moves.includes(moveOf(booking))) }}
        empty={
          <>
            <Banner tone="success" message="Every party has another table." />
            <Button label="Finish the change" loading={isPending} onPress={() => retry()} />
          </>
        }
      >
        {(left) => (
          <>
            <Text tone="muted">
              {excludeIds
                ? 'Nothing has changed yet. Move each party to another table, or cancel it with a full refund.'
                : 'Nothing has changed yet. Going ahead cancels these with a full refund.'}
            </Text>
            <RowGroup>
              {left.map((booking) => (
                <Row
                  key={booking.id}
                  label={partyName(booking)}
                  hint={hintOf(booking)}
                  trailing={
                    excludeIds && (
                      <Button
                        label="Move"
                        accessibilityLabel={`Move ${partyName(booking)}`}
                        variant="secondary"
                        size="small"
                        onPress={() => setMoving(booking)}
                      />
                    )
                  }
                />
              ))}
            </RowGroup>
            {decide(left)}
          </>
        )}
      </QueryView>
      <FormError error={error} />
      <MoveSheet
        reservation={moving}
        excludeIds={excludeIds}
        onMoved={() => moving && setMoves([...moves, moveOf(moving)])}
        onClose={() => setMoving(null)}
      />
    </Sheet>
  );
}
