import type { DeletionPreview } from '@banquette/core/people/deletion';
import { formatCount, formatDate } from '@banquette/core/shared/format';
import { formatMoney } from '@banquette/core/shared/money';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { LineItem } from '@/components/ui/LineItem';
import { Section } from '@/components/ui/Section';
import type { Tone } from '@/lib/design/tokens';

function outcomeOf({ refundCents, forfeitCents, currency }: DeletionPreview['bookings'][number]): {
  value: string;
  tone: Tone;
} {
  if (forfeitCents > 0) return { value: `${formatMoney(forfeitCents, currency)} forfeited`, tone: 'danger' };
  if (refundCents > 0) return { value: `${formatMoney(refundCents, currency)} refunded`, tone: 'success' };
  return { value: 'No deposit', tone: 'muted' };
}

/** What leaving does to the person's money. */
export function DeletionEffects({ preview: { bookings, tickets } }: { preview: DeletionPreview }): ReactNode {
  return (
    <>
      {bookings.length > 0 && (
        <Section title="Bookings that are cancelled">
          <Card className="gap-3">
            {bookings.map((booking) => (
              <LineItem
                key={booking.id}
                label={booking.venueName}
                hint={formatDate(booking.date)}
                {...outcomeOf(booking)}
              />
            ))}
          </Card>
        </Section>
      )}
      {tickets.length > 0 && (
        <Section title="Tickets that are lost">
          <Card className="gap-3">
            {tickets.map(({ id, title, date, qty }) => (
              <LineItem
                key={id}
                label={title}
                hint={formatDate(date)}
                value={formatCount(qty, 'ticket')}
                tone="danger"
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
