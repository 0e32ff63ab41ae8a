import type { ReportTarget } from '@banquette/core/moderation/schema';
import { askReason } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { useCall } from '@/hooks/shared/useCall';
import { useUserId } from '@/hooks/shared/useSession';
import { useSignIn } from '@/hooks/shared/useSignIn';

/** Asks what is wrong, and sends the report. */
export function useReport(): (target: ReportTarget) => Promise<void> {
  const userId = useUserId();
  const signIn = useSignIn();
  const send = useCall('sendReport', {
    onSuccess: () => toast.success('Thank you. We will look at it.'),
    onError: ({ message }) => toast.error(message),
  });
  return async (target) => {
    if (!userId) return signIn();
    const reason = await askReason({
      title: `Report this ${target.kind}`,
      message: 'Only Banquette sees your report.',
      reasonLabel: 'What is wrong?',
      confirmLabel: 'Send report',
    });
    if (reason) send.mutate({ ...target, reason });
  };
}
