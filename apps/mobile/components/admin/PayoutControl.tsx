import { PAYOUT_STATUS_NAMES, payoutStatusSchema } from '@banquette/core/venues/payout';
import type { ReactElement } from 'react';
import { Field } from '@/components/ui/form/Field';
import { QueryView } from '@/components/ui/QueryView';
import { Segments } from '@/components/ui/Segments';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCall } from '@/hooks/shared/useCall';
import { usePayoutStatus } from '@/hooks/venues/usePayout';

const OPTIONS = payoutStatusSchema.options.map((value) => ({ value, label: PAYOUT_STATUS_NAMES[value] }));

export function PayoutControl({ venueId }: { venueId: string }): ReactElement {
  const payout = usePayoutStatus(venueId);
  const set = useCall('setPayoutStatus');
  return (
    <Field label="Payout status" error={set.error?.message}>
      <QueryView query={payout} quiet skeleton={<Skeleton className="h-11 rounded-pill" />}>
        {(saved) => (
          <Segments
            label="Payout status"
            options={OPTIONS}
            value={set.isPending ? set.variables.status : saved}
            onChange={(status) => set.mutate({ venueId, status })}
          />
        )}
      </QueryView>
    </Field>
  );
}
