import { CODE_LIFE_MINUTES } from '@banquette/core/auth/attempts';
import { SIGN_IN_CODE_LENGTH } from '@banquette/core/auth/schema';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useCall } from '@/hooks/shared/useCall';
import type { AppError } from '@/lib/api/errors';
import { CodeField } from './CodeField';

interface Props {
  contact: string;
  isPending: boolean;
  error: AppError | null;
  onSubmit: (code: string) => void;
  onResent: () => void;
}

/** Takes the code that was sent to `contact`, and submits it at the sixth digit. */
export function CodeForm({ contact, isPending, error, onSubmit, onResent }: Props): ReactNode {
  const [code, setCode] = useState('');
  const resend = useCall('requestCode', {
    onSuccess: () => {
      setCode('');
      onResent();
      toast.success('A new code is on its way.');
    },
  });

  function submit(digits: string): void {
    if (digits.length < SIGN_IN_CODE_LENGTH || isPending) return;
    resend.reset();
    onSubmit(digits);
  }

  function change(typed: string): void {
    // Typing on after a whole code starts a new one, so a wrong code need not be deleted first.
    const startsOver = code.length === SIGN_IN_CODE_LENGTH && typed.length > code.length;
    const digits = (startsOver ? typed.replace(code, '') : typed).slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    if (digits !== code) submit(digits);
  }

  return (
    <View className="gap-4">
      <Text tone="muted">
        We sent it to <Text variant="label">{contact}</Text>. It works once, for {CODE_LIFE_MINUTES} minutes.
      </Text>
      <CodeField
        value={code}
        invalid={error?.reason === 'invalid-code'}
        onChange={change}
        onSubmit={() => submit(code)}
      />
      <FormError error={resend.error ?? error} />
      <Button
        label={error?.outcomeUnknown ? 'Try again' : 'Continue'}
        onPress={() => submit(code)}
        loading={isPending}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
      />
      <Button
        variant="ghost"
        size="small"
        label="Send a new code"
        onPress={() => resend.mutate({ contact })}
        loading={resend.isPending}
      />
    </View>
  );
}
