import { DEFAULT_CITY } from '@banquette/core/shared/cities';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarHeader } from '@/components/ui/BarHeader';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useCall } from '@/hooks/shared/useCall';
import { useSession } from '@/hooks/shared/useSession';
import { profileSchema } from './profile';
import { ProfileFields } from './ProfileFields';

const HEADER = <BarHeader title="Open a venue" back="/profile" />;
const BLANK = {
  name: '',
  description: '',
  genres: [],
  area: '',
  address: '',
  position: '',
  dressCode: '',
  minimumAge: 21,
  contact: '',
};

function NewVenueForm({ city }: { city: string }): ReactElement {
  const form = useZodForm(profileSchema, { ...BLANK, city });
  const { isDirty, errors } = form.formState;
  const release = useLeaveGuard(isDirty);
  const create = useCall('createVenue', {
    onSuccess: ({ venueId }) => {
      release();
      router.replace(`/ops/${venueId}/setup`);
    },
  });
  // The field at fault may be far up the page.
  const [{ message: fault } = {}] = Object.values(errors);

  return (
    <Screen
      header={HEADER}
      footer={
        <>
          <FormError error={fault ? { message: fault } : create.error} />
          <Button
            label="Create venue"
            loading={create.isPending}
            onPress={form.handleSubmit((profile) => create.mutate(profile))}
          />
        </>
      }
    >
      <View className="gap-1 pb-3 pt-2">
        <Text variant="title">Put your room on the map</Text>
        <Text tone="muted">
          Start with a name and a place. Hours and tables come next, and guests see nothing until it is
          approved.
        </Text>
      </View>
      <ProfileFields control={form.control} />
    </Screen>
  );
}

export function NewVenueScreen(): ReactElement {
  const { profile, isLoading } = useSession();
  if (!isLoading) return <NewVenueForm city={profile?.homeCity ?? DEFAULT_CITY} />;
  return (
    <Screen header={HEADER}>
      <SkeletonRows />
    </Screen>
  );
}
