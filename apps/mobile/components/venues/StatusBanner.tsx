import type { Venue } from '@banquette/core/venues/schema';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';

/** Why guests cannot see a venue, where there is more to say than that it is a draft. */
export function StatusBanner({ venue: { status, statusReason } }: { venue: Venue }): ReactElement | null {
  if (!statusReason) return null;
  if (status === 'draft') return <Banner title="Sent back for changes" message={statusReason} />;
  return (
    <Banner
      tone="danger"
      title={status === 'closed' ? 'Closed for good' : 'Suspended, and hidden from guests'}
      message={statusReason}
    />
  );
}
