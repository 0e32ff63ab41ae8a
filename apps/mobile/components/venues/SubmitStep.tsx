import type { Venue } from '@banquette/core/venues/schema';
import { stillNeeded } from '@banquette/core/venues/status';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { Text } from '@/components/ui/Text';
import { useCall } from '@/hooks/shared/useCall';
import { haptics } from '@/lib/design/haptics';

/** The end of the checklist: the button, and then how the review stands. */
export function SubmitStep({ venue }: { venue: Venue }): ReactElement | null {
  const submit = useCall('submitVenue', { onSuccess: haptics.success });
  const missing = stillNeeded(venue);

  if (venue.status === 'pending') {
    return (
      <Banner
        tone="info"
        icon="hourglass-outline"
        title="Waiting for review"
        message="We will tell you when it is decided. You can keep editing meanwhile."
      />
    );
  }
  if (venue.status === 'published') {
    return (
      <Banner
        tone="success"
        title="You are live"
        message="Guests can find the venue and book its tables."
        action={{ label: 'Go to Tonight', onPress: () => router.replace(`/ops/${venue.id}/tonight`) }}
      />
    );
  }
  if (venue.status !== 'draft') return null;

  return (
    <View className="gap-3">
      <FormError error={submit.error} />
      <Button
        label="Submit for review"
        disabled={!!missing}
        loading={submit.isPending}
        onPress={() => submit.mutate({ venueId: venue.id })}
      />
      <Text variant="caption" className="text-center">
        {missing ?? 'Banquette approves every venue before guests see it.'}
      </Text>
    </View>
  );
}
