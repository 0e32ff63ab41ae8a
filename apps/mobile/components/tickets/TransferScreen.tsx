import { reasons } from '@banquette/core/contract';
import { formatCount } from '@banquette/core/shared/format';
import type { TicketPreview } from '@banquette/core/tickets/schema';
import { TRANSFER_REFUSALS } from '@banquette/core/tickets/ticket';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { eventHeading } from '@/components/booking/headings';
import { OpenBooking } from '@/components/booking/OpenBooking';
import { TicketFrame } from '@/components/booking/TicketFrame';
import { Term } from '@/components/payments/Term';
import { Avatar } from '@/components/ui/Avatar';
import { BarHeader } from '@/components/ui/BarHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useCall } from '@/hooks/shared/useCall';
import { useCallQuery } from '@/hooks/shared/useCallQuery';
import { useUserId } from '@/hooks/shared/useSession';
import { useSignIn } from '@/hooks/shared/useSignIn';

function Offer({ ticket }: { ticket: TicketPreview }): ReactElement {
  const { holderName, venue, qty } = ticket;
  return (
    <>
      <View className="items-center gap-3 py-2">
        <Avatar name={holderName} size={72} ring />
        <Text role="heading" aria-level={2} variant="heading" className="text-center">
          {holderName} sent you {formatCount(qty, 'ticket')}
        </Text>
      </View>
      <TicketFrame {...eventHeading(ticket)}>
        <View className="gap-4 p-5">
          <Term icon="location-outline" title={venue.name} detail={venue.address} />
          <Term
            icon="qr-code-outline"
            title="Nothing to pay"
            detail="You get a code of your own, and the sender's stops working."
          />
        </View>
      </TicketFrame>
    </>
  );
}

function DeadLink({ message }: { message: string }): ReactElement {
  return (
    <EmptyState
      icon="unlink-outline"
      title="This link does not work"
      message={message}
      action={{ label: 'Find a night out', onPress: () => router.dismissTo('/') }}
    />
  );
}

export function TransferScreen({ transferToken }: { transferToken: string }): ReactElement {
  const userId = useUserId();
  const signIn = useSignIn();
  const { data, error, refetch } = useCallQuery('getTransfer', { transferToken }, { staleTime: 0 });
  const claim = useCall('claimTransfer', {
    onError: (failure) => {
      toast.error(failure.message);
      void refetch();
    },
  });

  const ownId = claim.data?.ticketId ?? (data?.state === 'yours' ? data.ticket?.id : undefined);
  if (ownId) return <OpenBooking path={`/ticket/${ownId}`} />;

  function body(): ReactElement {
    if (data?.ticket) return <Offer ticket={data.ticket} />;
    if (data && data.state !== 'open' && data.state !== 'yours') {
      return <DeadLink message={reasons[TRANSFER_REFUSALS[data.state]]} />;
    }
    if (!error) return <Skeleton className="h-96 rounded-card" />;
    const mistyped = error.reason === 'transfer-unknown' || error.reason === 'invalid-input';
    return mistyped ? <DeadLink message={error.message} /> : <ErrorState error={error} onRetry={refetch} />;
  }

  const action = (
    <Button
      label={userId ? 'Claim' : 'Sign in to claim'}
      loading={claim.isPending}
      onPress={() => (userId ? claim.mutate({ transferToken }) : signIn())}
    />
  );
  return (
    <Screen
      wash={!!data?.ticket}
      header={<BarHeader title="Ticket transfer" />}
      footer={data?.ticket && action}
    >
      {body()}
    </Screen>
  );
}
