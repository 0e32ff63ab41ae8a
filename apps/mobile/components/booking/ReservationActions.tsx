import type { Reservation } from '@banquette/core/booking/schema';
import { isLiveHold } from '@banquette/core/booking/states';
import { isPartyOpen } from '@banquette/core/party/invite';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FriendActions } from '@/components/party/FriendActions';
import { Button } from '@/components/ui/Button';
import { useNow } from '@/hooks/shared/useNow';
import { useUserId } from '@/hooks/shared/useSession';
import { HostActions } from './HostActions';
import { floorplanLike } from './navigation';

export function ReservationActions({ reservation }: { reservation: Reservation }): ReactElement {
  const hosting = useUserId() === reservation.hostId;
  const now = useNow();

  if (isLiveHold(reservation, now))
    return (
      <Button label="Resume checkout" onPress={() => router.replace(`/checkout/table/${reservation.id}`)} />
    );
  if (!isPartyOpen(reservation, now))
    return (
      <Button label="Book again" icon="repeat" onPress={() => router.push(floorplanLike(reservation))} />
    );
  return hosting ? <HostActions reservation={reservation} /> : <FriendActions reservation={reservation} />;
}
