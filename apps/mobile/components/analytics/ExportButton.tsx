import { formatRange } from '@banquette/core/analytics/range';
import type { Range } from '@banquette/core/analytics/schema';
import { useState, type ReactElement } from 'react';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { toast } from '@/components/ui/toast';
import { useCsvExport } from '@/hooks/analytics/useCsvExport';

export function ExportButton({ venueId, range }: { venueId: string; range: Range }): ReactElement {
  const [open, setOpen] = useState(false);
  const save = useCsvExport(venueId, range, (error) => toast.error(error.message));

  return (
    <>
      <Button
        label="CSV"
        accessibilityLabel="Export CSV"
        icon="download-outline"
        variant="secondary"
        size="small"
        loading={save.isPending}
        onPress={() => setOpen(true)}
      />
      <ActionSheet
        open={open}
        onClose={() => setOpen(false)}
        title={`Export ${formatRange(range)}`}
        actions={[
          {
            label: 'Bookings',
            hint: 'A row for each booking, with its bill',
            icon: 'ticket-outline',
            onPress: () => save.mutate('bookings'),
          },
          {
            label: 'Orders',
            hint: 'A row for each item ordered',
            icon: 'receipt-outline',
            onPress: () => save.mutate('orders'),
          },
        ]}
      />
    </>
  );
}
