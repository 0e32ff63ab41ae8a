import { formatDate } from '@banquette/core/shared/format';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { BookingFloor } from '@/hooks/floorplan/useBookingFloor';
import { useUserId } from '@/hooks/shared/useSession';
import { useSignIn } from '@/hooks/shared/useSignIn';
import { useEntry } from '@/hooks/waitlist/useWaitlist';
import { PlaceInLine } from './PlaceInLine';
import { WishForm } from './WishForm';

interface JoinWaitlistProps {
  floor: BookingFloor;
  /** The ceiling that the form starts from. */
  ceilingCents: number;
  /** Where waiting is not the main thing to do. */
  quiet?: boolean;
}

/** The way into a night's line, or the guest's place once they are in it. */
export function JoinWaitlist({ floor, ceilingCents, quiet }: JoinWaitlistProps): ReactElement {
  const userId = useUserId();
  const signIn = useSignIn();
  const entry = useEntry(floor.venue.id, floor.date);
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  if (entry) return <PlaceInLine entry={entry} />;

  return (
    <>
      <Button
        label="Join the waitlist"
        icon="hourglass-outline"
        variant={quiet ? 'secondary' : 'primary'}
        onPress={() => (userId ? setOpen(true) : signIn())}
      />
      <Sheet open={open} onClose={close} eyebrow={formatDate(floor.date, 'long')} title="Wait for a table">
        <WishForm floor={floor} ceilingCents={ceilingCents} onJoined={close} />
      </Sheet>
    </>
  );
}
