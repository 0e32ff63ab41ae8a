import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useSignInSteps } from '@/hooks/auth/useSignInSteps';
import { useUserId } from '@/hooks/shared/useSession';
import { CodeForm } from './CodeForm';
import { ContactStep } from './ContactStep';
import { DetailsForm } from './DetailsForm';
import { SignInLayout } from './SignInLayout';

const TITLES = { contact: 'Sign in or sign up', code: 'Enter your code', details: 'Welcome to Banquette' };

export function SignInScreen({ next }: { next: string }): ReactNode {
  const { step, contact, isPending, error, ...steps } = useSignInSteps();
  const userId = useUserId();

  useFocusEffect(
    useCallback(() => {
      if (userId) router.dismissTo(next);
    }, [userId, next]),
  );

  return (
    <SignInLayout title={TITLES[step]} onBack={step === 'contact' ? undefined : steps.startOver}>
      {step === 'contact' && <ContactStep contact={contact} onSent={steps.codeWasSent} />}
      {step === 'code' && (
        <CodeForm
          contact={contact}
          isPending={isPending}
          error={error}
          onSubmit={steps.submitCode}
          onResent={() => steps.codeWasSent(contact)}
        />
      )}
      {step === 'details' && (
        <DetailsForm isPending={isPending} error={error} onSubmit={steps.submitDetails} />
      )}
    </SignInLayout>
  );
}
