import { inviteMessage } from '@banquette/core/party/wording';
import { formatCount } from '@banquette/core/shared/format';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useInviteLink } from '@/hooks/party/useInviteLink';
import { shareLink } from '@/lib/sharing/share-link';
import { FollowedPeople } from './FollowedPeople';
import type { BookingSheetProps } from './types';

export function InviteSheet({ reservation, onClose }: BookingSheetProps): ReactElement {
  const { url, error, retry, revoke } = useInviteLink(reservation.id);
  const seatsLeft = reservation.partySize - reservation.partyIds.length;

  async function copy(): Promise<void> {
    if (url && (await setStringAsync(url))) toast.success('Link copied');
    else toast.error('The link was not copied. Select it and copy it yourself.');
  }

  async function share(): Promise<void> {
    if (url && !(await shareLink(inviteMessage(reservation), url))) await copy();
  }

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
        <Card glass className="flex-row items-center gap-2.5 rounded-input py-1.5 pr-0">
          <Icon name="link-outline" tone="muted" />
          {url ? (
            <Text selectable variant="caption" numberOfLines={1} className="flex-1">
              {url}
            </Text>
          ) : (
            <Skeleton className="h-4 flex-1" />
          )}
          <Button
            label="Revoke"
            variant="ghost"
            size="small"
            disabled={!url}
            onPress={() => void askToRevoke()}
          />
        </Card>
      )}
      <View className="flex-row flex-wrap gap-2.5">
        <Button label="Share link" icon="share-outline" className="grow" disabled={!url} onPress={share} />
        <Button
          label="Copy link"
          icon="copy-outline"
          variant="secondary"
          className="grow"
          disabled={!url}
          onPress={copy}
        />
      </View>
      <FollowedPeople reservationId={reservation.id} />
    </Sheet>
  );
}
