import { formatTicketPrice } from '@banquette/core/events/labels';
import type { VenueEvent } from '@banquette/core/events/schema';
import { formatCount, formatDate } from '@banquette/core/shared/format';
import { MAX_TICKETS_AN_ORDER } from '@banquette/core/tickets/schema';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Facts } from '@/components/ui/Facts';
import { FormError } from '@/components/ui/form/FormError';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useCall } from '@/hooks/shared/useCall';
import { useUserId } from '@/hooks/shared/useSession';
import { useSignIn } from '@/hooks/shared/useSignIn';

interface BuySheetProps {
  event: VenueEvent;
  left: number;
  onClose: () => void;
}

export function BuySheet({ event, left, onClose }: BuySheetProps): ReactElement {
  const userId = useUserId();
  const signIn = useSignIn();
  const [qty, setQty] = useState(1);
  const each = event.ticketPriceCents ?? 0;
  const hold = useCall('holdTickets', {
    onSuccess: ({ ticketId }) => {
      onClose();
      router.push(`/checkout/tickets/${ticketId}`);
    },
  });

  function proceed(): void {
    if (userId) return hold.mutate({ eventId: event.id, qty });
    onClose();
    signIn();
  }

  return (
    <Sheet open onClose={onClose} eyebrow={formatDate(event.date)} title={event.title}>
      <Stepper
        label="tickets"
        value={qty}
        onChange={setQty}
        max={Math.min(MAX_TICKETS_AN_ORDER, left)}
        format={(count) => formatCount(count, 'ticket')}
      />
      <Facts
        boxed
        items={[
          { label: 'Each', value: formatTicketPrice(each, event.currency) },
          { label: 'Tickets', value: qty },
          { label: 'Total', value: formatTicketPrice(each * qty, event.currency) },
        ]}
      />
      <Text variant="caption">One code admits everyone on the order, together or apart.</Text>
      <FormError error={hold.error} />
      <Button
        label={userId ? 'Continue' : 'Sign in to continue'}
        loading={hold.isPending}
        onPress={proceed}
      />
    </Sheet>
  );
}
