import type { DeletionPreview } from '@banquette/core/people/deletion';
import { sumOf } from '@banquette/core/shared/money';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { BarHeader } from '@/components/ui/BarHeader';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { FormError } from '@/components/ui/form/FormError';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useDeletionPreview } from '@/hooks/people/useDeletionPreview';
import { useCall } from '@/hooks/shared/useCall';
import { Checkbox } from './Checkbox';
import { DeletionEffects } from './DeletionEffects';

export function DeleteAccountScreen(): ReactNode {
  const query = useDeletionPreview();
  const [removeReviews, setRemoveReviews] = useState(false);
  const signOut = useSignOut();
  const remove = useCall('deleteAccount', {
    onSuccess: async () => {
      await signOut();
      toast.success('Your account is deleted.');
    },
    onError: () => void query.refetch(),
  });

  async function askToDelete({ bookings }: DeletionPreview): Promise<void> {
    const agreed = await confirm({
      title: 'Delete your account?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (agreed)
      remove.mutate({ removeReviews, expectedForfeitCents: sumOf(bookings, (each) => each.forfeitCents) });
  }

  return (
    <Screen header={<BarHeader title="Delete account" back="/profile" />}>
      <QueryView query={query}>
        {(preview) => (
          <>
            <Text variant="heading">Before you go</Text>
            <Text tone="muted">
              Your name, photo and contacts are removed everywhere, with your follows, your bookmarks and your
              seats at friends’ tables. Payment records stay for the venues’ books, without you in them.
            </Text>
            {preview.soleAdminOf.map(({ id, name }) => (
              <Banner
                key={id}
                title={`You are the only admin of ${name}`}
                message="First make someone else an admin under Staff, or close the venue under Venue settings."
                action={{ label: 'Open Staff', onPress: () => router.push(`/ops/${id}/staff`) }}
              />
            ))}
            <DeletionEffects preview={preview} />
            <Section title="Your reviews">
              <Text tone="muted">They stay on the venues’ pages, without your name.</Text>
              <Checkbox label="Remove my reviews too" checked={removeReviews} onChange={setRemoveReviews} />
            </Section>
            <FormError error={remove.error} />
            <Button
              variant="danger"
              label="Delete my account"
              disabled={preview.soleAdminOf.length > 0}
              loading={remove.isPending}
              onPress={() => askToDelete(preview)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
