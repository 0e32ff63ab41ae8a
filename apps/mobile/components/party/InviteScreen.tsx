import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { OpenBooking } from '@/components/booking/OpenBooking';
import { BarHeader } from '@/components/ui/BarHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { useInvite } from '@/hooks/party/useInvite';
import { InviteAnswers } from './InviteAnswers';
import { InviteCard } from './InviteCard';
import { INVITE_NOTICES } from './invite-notices';

export function InviteScreen({ token }: { token: string }): ReactElement {
  const { invite, answer } = useInvite(token);
  const { data, error } = invite;
  const header = <BarHeader title="Invitation" />;

  if (answer.isSuccess && answer.variables.rsvp === 'joined')
    return <OpenBooking path={`/reservation/${answer.data.reservationId}`} />;

  if (data?.booking) {
    const shown = { state: data.state, booking: data.booking };
    return (
      <Screen wash header={header} footer={<InviteAnswers {...shown} token={token} answer={answer} />}>
        <InviteCard {...shown} />
      </Screen>
    );
  }

  const mistyped = error?.reason === 'invite-unknown' || error?.reason === 'invalid-input';
  const notice = mistyped ? INVITE_NOTICES.unknown : data && INVITE_NOTICES[data.state];
  return (
    <Screen header={header}>
      {notice && (
        <EmptyState
          icon="unlink-outline"
          title={notice.title}
          message={notice.message}
          action={{ label: 'Find a night out', onPress: () => router.dismissTo('/') }}
        />
      )}
      {!notice && error && <ErrorState error={error} onRetry={invite.refetch} />}
      {invite.isPending && (
        <>
          <SkeletonRows count={1} />
          <Skeleton className="h-72 rounded-card" />
        </>
      )}
    </Screen>
  );
}
