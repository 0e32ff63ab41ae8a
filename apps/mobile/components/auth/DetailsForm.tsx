import { likelyCity, MINIMUM_AGE, signUpSchema, type SignUp } from '@banquette/core/people/sign-up';
import { getCalendars } from 'expo-localization';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Checkbox } from '@/components/people/Checkbox';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { FormSelect } from '@/components/ui/form/FormSelect';
import { FormText } from '@/components/ui/form/FormText';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { Text } from '@/components/ui/Text';
import type { AppError } from '@/lib/api/errors';
import { CITY_OPTIONS } from '@/lib/places';

interface Props {
  isPending: boolean;
  error: AppError | null;
  onSubmit: (details: SignUp) => void;
}

export function DetailsForm({ isPending, error, onSubmit }: Props): ReactNode {
  const { control, handleSubmit } = useZodForm(signUpSchema, {
    displayName: '',
    homeCity: likelyCity(getCalendars()[0].timeZone),
    agreed: false,
  });
  const agreed = useController({ control, name: 'agreed' });

  return (
    <View className="gap-4">
      <Text tone="muted">The door and your friends will know you by this name.</Text>
      <FormText
        control={control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
      <FormSelect control={control} name="homeCity" label="Home city" options={CITY_OPTIONS} />
      <Checkbox
        label={`I am ${MINIMUM_AGE} or older, and I agree to the terms and the privacy policy.`}
        checked={agreed.field.value}
        onChange={agreed.field.onChange}
      />
      {agreed.fieldState.error && (
        <Text variant="detail" tone="danger" role="alert">
          {agreed.fieldState.error.message}
        </Text>
      )}
      <FormError error={error} />
      <Button
        label={error?.outcomeUnknown ? 'Try again' : 'Create my account'}
        onPress={handleSubmit(onSubmit)}
        loading={isPending}
      />
      <View className="flex-row flex-wrap justify-center">
        <Button variant="ghost" size="small" label="Terms" onPress={() => router.push('/legal/terms')} />
        <Button
          variant="ghost"
          size="small"
          label="Privacy policy"
          onPress={() => router.push('/legal/privacy')}
        />
      </View>
    </View>
  );
}
