import { reasons } from '@banquette/core/contract';
import type { Guest } from '@banquette/core/party/schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useCall } from '@/hooks/shared/useCall';

function aboutRemoving({ paidCents, rsvp }: Guest): string {
  if (paidCents > 0) return reasons['guest-has-paid'];
  const codes = rsvp === 'joined' ? ' Their pass stops working, and you get a new door code.' : '';
  return `Someone whom you remove cannot join again by the link.${codes}`;
}

/** What the host can do about one friend. */
export function GuestSheet({ guest, onClose }: { guest: Guest; onClose: () => void }): ReactElement {
  const { reservationId, userId, name } = guest;
  const remove = useCall('removeGuest', {
    onSuccess() {
      onClose();
      toast.success(`${name} is off the guest list`);
    },
  });

  function openProfile(): void {
    onClose();
    router.push(`/person/${userId}`);
  }

  return (
    <Sheet
      open
      onClose={onClose}
      eyebrow="Guest list"
      title={name}
      footer={
        <>
          <FormError error={remove.error} />
          {guest.paidCents === 0 && (
            <Button
              label="Remove from the table"
              variant="danger"
              loading={remove.isPending}
              onPress={() => remove.mutate({ reservationId, userId })}
            />
          )}
          <Button label="See profile" variant="secondary" onPress={openProfile} />
        </>
      }
    >
      <Text tone="muted">{aboutRemoving(guest)}</Text>
    </Sheet>
  );
}
