import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { askReason } from '@/components/ui/confirm';
import { FormError } from '@/components/ui/form/FormError';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useCloseVenue } from '@/hooks/venues/usePayout';

export function CloseVenue(): ReactElement {
  const { venue } = useOpsVenue();
  const close = useCloseVenue();

  async function ask(): Promise<void> {
    const reason = await askReason({
      title: `Close ${venue.name} for good?`,
      message: 'Every booking and ticket still to come is refunded in full. This cannot be undone.',
      reasonLabel: 'What to tell guests',
      confirmLabel: 'Close and refund everyone',
      cancelLabel: 'Stay open',
      danger: true,
    });
    if (reason) close.mutate({ venueId: venue.id, reason });
  }

  return (
    <View className="gap-4">
      <Text tone="muted">For a single night or a short break, close those dates under Nights instead.</Text>
      <RowGroup>
        <Row
          icon="eye-off-outline"
          label="It leaves Banquette"
          hint="Guests can no longer find or book it, and it cannot reopen."
        />
        <Row
          icon="arrow-undo-outline"
          label="Guests are refunded"
          hint="Every booking and ticket still to come, in full, with your reason."
        />
        <Row
          icon="archive-outline"
          label="Your records stay"
          hint="Past nights, payouts and the audit log can still be read."
        />
      </RowGroup>
      <FormError error={close.error} />
      <Button label="Close for good" variant="danger" loading={close.isPending} onPress={() => void ask()} />
    </View>
  );
}
