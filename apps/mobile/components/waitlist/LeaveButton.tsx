import { formatDate } from '@banquette/core/shared/format';
import type { WaitlistEntry } from '@banquette/core/waitlist/schema';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { useCall } from '@/hooks/shared/useCall';

export function LeaveButton({ entry: { venueId, venue, date } }: { entry: WaitlistEntry }): ReactElement {
  const leave = useCall('leaveWaitlist', {
    onSuccess: () => toast.info('You left the waitlist'),
    onError: (error) => toast.error(error.message),
  });

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: 'Leave the waitlist?',
      message: 'If you join again, you start at the back of the line.',
      confirmLabel: 'Give up my place',
      cancelLabel: 'Keep waiting',
      danger: true,
    });
    if (agreed) leave.mutate({ venueId, date });
  }

  return (
    <Button
      label="Leave"
      accessibilityLabel={`Leave the waitlist for ${venue.name} on ${formatDate(date, 'long')}`}
      variant="secondary"
      size="small"
      loading={leave.isPending}
      onPress={() => void ask()}
    />
  );
}
