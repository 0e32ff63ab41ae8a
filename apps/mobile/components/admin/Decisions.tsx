import type { Venue } from '@banquette/core/venues/schema';
import { canBecome } from '@banquette/core/venues/status';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { askReason } from '@/components/ui/confirm';
import { FormError } from '@/components/ui/form/FormError';
import { toast } from '@/components/ui/toast';
import { useDecision } from '@/hooks/admin/useVenueQueue';

/** The moves that the venue's status leaves open to a platform admin. */
export function Decisions({
  venue,
  onDecided,
}: {
  venue: Venue;
  onDecided: () => void;
}): ReactElement | null {
  const { id: venueId, name, status } = venue;
  const announce = (outcome: string) => (): void => {
    toast.success(`${name} ${outcome}`);
    onDecided();
  };
  const publish = useDecision('publishVenue', announce('is live'));
  const sendBack = useDecision('sendVenueBack', announce('was sent back'));
  const suspend = useDecision('suspendVenue', announce('is suspended'));

  async function askToSendBack(): Promise<void> {
    const reason = await askReason({
      title: `Send ${name} back?`,
      message: 'Its admins read your reason, and can submit it again.',
      confirmLabel: 'Send back',
    });
    if (reason) sendBack.mutate({ venueId, reason });
  }

  async function askToSuspend(): Promise<void> {
    const reason = await askReason({
      title: `Suspend ${name}?`,
      message:
        'It is hidden from guests at once. Those who hold a booking or a ticket can give it back for a full refund.',
      confirmLabel: 'Suspend',
      danger: true,
    });
    if (reason) suspend.mutate({ venueId, reason });
  }

  if (status === 'draft' || status === 'closed') return null;
  return (
    <>
      <FormError error={publish.error ?? sendBack.error ?? suspend.error} />
      <View className="flex-row flex-wrap gap-3">
        {canBecome(status, 'draft') && (
          <Button
            label="Send back"
            variant="secondary"
            className="grow"
            loading={sendBack.isPending}
            onPress={() => void askToSendBack()}
          />
        )}
        {canBecome(status, 'suspended') && (
          <Button
            label="Suspend"
            variant="danger"
            className="grow"
            loading={suspend.isPending}
            onPress={() => void askToSuspend()}
          />
        )}
        {canBecome(status, 'published') && (
          <Button
            label={status === 'suspended' ? 'Restore' : 'Publish'}
            className="grow"
            loading={publish.isPending}
            onPress={() => publish.mutate({ venueId })}
          />
        )}
      </View>
    </>
  );
}
