import { authCalls } from '@banquette/core/auth/calls';
import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { FormSelect } from '@/components/ui/form/FormSelect';
import { FormText } from '@/components/ui/form/FormText';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { useCall } from '@/hooks/shared/useCall';
import { COUNTRY_OPTIONS } from '@/lib/places';

export type ContactKind = 'email' | 'phone';

const FIELDS = {
  email: {
    label: 'E-mail address',
    placeholder: 'name@example.com',
    inputMode: 'email',
    autoComplete: 'email',
  },
  phone: { label: 'Phone number', placeholder: 'Your mobile number', inputMode: 'tel', autoComplete: 'tel' },
} as const;

interface Props {
  kind: ContactKind;
  initialContact?: string;
  /** Gets the contact in its stored form. */
  onSent: (contact: string) => void;
}

/** Asks for a contact and sends a code to it. */
export function ContactForm({ kind, initialContact = '', onSent }: Props): ReactNode {
  const region = getLocales()[0].regionCode;
  const form = useZodForm(authCalls.requestCode.input, {
    contact: initialContact,
    country: COUNTRY_OPTIONS.find(({ value }) => value === region)?.value ?? 'US',
  });
  const request = useCall('requestCode', {
    onSuccess: ({ contact }) => onSent(contact),
    onError: ({ field, message }) => field === 'contact' && form.setError('contact', { message }),
  });
  const submit = form.handleSubmit((values) => request.isPending || request.mutate(values));

  return (
    <View className="gap-4">
      {kind === 'phone' && (
        <FormSelect control={form.control} name="country" label="Country" options={COUNTRY_OPTIONS} />
      )}
      <FormText
        control={form.control}
        name="contact"
        {...FIELDS[kind]}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <FormError error={request.error?.field === 'contact' ? null : request.error} />
      <Button
        label={request.error?.outcomeUnknown ? 'Try again' : 'Send me a code'}
        onPress={submit}
        loading={request.isPending}
      />
    </View>
  );
}
