import { nameAndCitySchema, type User } from '@banquette/core/people/schema';
import type { ReactNode } from 'react';
import { BarHeader } from '@/components/ui/BarHeader';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { FormSelect } from '@/components/ui/form/FormSelect';
import { FormText } from '@/components/ui/form/FormText';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { toast } from '@/components/ui/toast';
import { useBack } from '@/components/ui/useBack';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useUpdateProfile } from '@/hooks/people/useUpdateProfile';
import { useOwnProfile } from '@/hooks/shared/useSession';
import { CITY_OPTIONS } from '@/lib/places';
import { PortraitEditor } from './PortraitEditor';

function ProfileForm({ profile }: { profile: User }): ReactNode {
  const { displayName, homeCity } = profile;
  const { control, handleSubmit, formState } = useZodForm(nameAndCitySchema, { displayName, homeCity });
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const goBack = useBack('/profile');
  const save = useUpdateProfile({
    onSuccess: () => {
      toast.success('Your profile is saved.');
      allowLeaving();
      goBack();
    },
  });
  return (
    <>
      <PortraitEditor profile={profile} />
      <FormText
        control={control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormSelect
        control={control}
        name="homeCity"
        label="Home city"
        hint="Discover opens here, and so does Map when your location is off."
        options={CITY_OPTIONS}
      />
      <FormError error={save.error} />
      <Button
        label="Save"
        loading={save.isPending}
        onPress={handleSubmit((changes) => save.mutate(changes))}
      />
    </>
  );
}

export function EditProfileScreen(): ReactNode {
  const profile = useOwnProfile();
  return (
    <Screen header={<BarHeader title="Edit profile" back="/profile" />}>
      <QueryView query={profile} quiet>
        {(user) => <ProfileForm profile={user} />}
      </QueryView>
    </Screen>
  );
}
