import type { Reservation } from '@banquette/core/booking/schema';
import type { Pass } from '@banquette/core/party/schema';
import { readDoc } from './admin';
import { aPerson, type Person } from './people';

export const readReservation = ({ id }: { id: string }) => readDoc<Reservation>(`reservations/${id}`);

/** Someone who has joined a booking by its link, with the code of their pass. */
export async function aFriend({ id, host }: { id: string; host: Person }, person?: Person) {
  const friend = person ?? (await aPerson({ displayName: 'Jo Tanaka' }));
  const link = await host.call('createInvite', { reservationId: id });
  await friend.call('answerInvite', { ...link, rsvp: 'joined' });
  return { ...friend, passCode: (await readDoc<Pass>(`passes/${id}_${friend.uid}`)).code };
}
