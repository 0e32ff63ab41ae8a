import { formatCount } from '@banquette/core/shared/format';
import type { Ticket } from '@banquette/core/tickets/schema';
import type { ReactElement } from 'react';
import { ShareableLink } from '@/components/booking/ShareableLink';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useAppLink } from '@/hooks/shared/useAppLink';
import { useCall } from '@/hooks/shared/useCall';

export function TransferButton({ ticket }: { ticket: Ticket }): ReactElement {
  const { id: ticketId, event, qty, offered } = ticket;
  const linkTo = useAppLink();
  const link = useCall('createTransfer', { onError: (error) => toast.error(error.message) });
  const withdraw = useCall('withdrawTransfer', {
    onSuccess: () => {
      link.reset();
      toast.success('The link no longer works');
    },
    onError: (error) => toast.error(error.message),
  });
  const tickets = formatCount(qty, 'ticket');

  return (
    <>
      <Button
        label={offered ? 'Show the transfer link' : 'Send to a friend'}
        icon="paper-plane-outline"
        variant="secondary"
        loading={link.isPending}
        onPress={() => link.mutate({ ticketId })}
      />
      {link.data && (
        <Sheet open onClose={link.reset} eyebrow={tickets} title="Send to a friend">
          <Text tone="muted">
            The first person to claim this link gets {qty === 1 ? 'the ticket' : 'the whole order'}, with a
            new code. Yours works until then.
          </Text>
          <ShareableLink
            url={linkTo(`/transfer/${link.data.transferToken}`)}
            message={`Claim ${tickets} for ${event.title}.`}
            onRevoke={() => withdraw.mutate({ ticketId })}
          />
        </Sheet>
      )}
    </>
  );
}
