import { inviteMessage } from '@banquette/core/party/wording';
import { formatCount } from '@banquette/core/shared/format';
import type { ReactElement } from 'react';
import { ShareableLink } from '@/components/booking/ShareableLink';
import { Banner } from '@/components/ui/Banner';
import { confirm } from '@/components/ui/confirm';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useInviteLink } from '@/hooks/party/useInviteLink';
import { FollowedPeople } from './FollowedPeople';
import type { BookingSheetProps } from './types';

export function InviteSheet({ reservation, onClose }: BookingSheetProps): ReactElement {
  const { url, error, retry, revoke } = useInviteLink(reservation.id);
  const seatsLeft = reservation.partySize - reservation.partyIds.length;

  async function askToRevoke(): Promise<void> {
    const agreed = await confirm({
      title: 'Revoke this link?',
      message: 'It stops working and you get a new one. Friends who have joined keep their seats.',
      confirmLabel: 'Revoke link',
      danger: true,
    });
    if (agreed) revoke(() => toast.success('The old link no longer works'));
  }

  return (
    <Sheet
      open
      onClose={onClose}
      eyebrow={seatsLeft > 0 ? `${formatCount(seatsLeft, 'seat')} left` : 'Every seat is taken'}
      title="Invite friends"
    >
      <Text tone="muted">One link serves the whole group. Everyone who joins gets their own pass.</Text>
      {error ? (
        <Banner tone="danger" message={error.message} action={{ label: 'Try again', onPress: retry }} />
      ) : (
        <ShareableLink url={url} message={inviteMessage(reservation)} onRevoke={() => void askToRevoke()} />
      )}
      <FollowedPeople reservationId={reservation.id} />
    </Sheet>
  );
}
