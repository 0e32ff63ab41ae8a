import type { SignUp } from '@banquette/core/people/sign-up';
import { useMutation } from '@tanstack/react-query';
import { signInWithCustomToken } from 'firebase/auth';
import { useRef, useState } from 'react';
import { useServices } from '@/hooks/shared/useServices';
import type { AppError } from '@/lib/api/errors';
import { whenOnline } from '@/lib/api/when-online';

export interface SignInSteps {
  step: 'contact' | 'code' | 'details';
  contact: string;
  isPending: boolean;
  error: AppError | null;
  codeWasSent: (contact: string) => void;
  submitCode: (code: string) => void;
  submitDetails: (details: SignUp) => void;
  startOver: () => void;
}

type Attempt = { code: string } & Partial<Pick<SignUp, 'displayName' | 'homeCity'>>;

/** Contact, then code, then a name and a city for a new person alone. */
export function useSignInSteps(): SignInSteps {
  const { auth, call } = useServices().firebase;
  const [step, setStep] = useState<SignInSteps['step']>('contact');
  const [contact, setContact] = useState('');
  // Outlives a step, so that a code which expires during sign-up does not cost the typed name.
  const attempt = useRef<Attempt>({ code: '' });
  // A code works once, so a retry after it was accepted goes on from its token.
  const token = useRef<string | null>(null);

  const signIn = useMutation({
    mutationFn: (change: Partial<Attempt>) =>
      whenOnline(async () => {
        attempt.current = { ...attempt.current, ...change };
        token.current ??= (await call('verifyCode', { contact, ...attempt.current })).token;
        await signInWithCustomToken(auth, token.current);
      }),
    onError: ({ reason }) => {
      if (reason === 'name-required') setStep('details');
      if (reason === 'invalid-code' || reason === 'locked-out') setStep('code');
    },
  });

  return {
    step,
    contact,
    isPending: signIn.isPending || signIn.isSuccess,
    error: signIn.error?.reason === 'name-required' ? null : signIn.error,
    codeWasSent: (sentTo) => {
      token.current = null;
      signIn.reset();
      setContact(sentTo);
      setStep('code');
    },
    submitCode: (code) => signIn.mutate({ code }),
    submitDetails: ({ displayName, homeCity }) => signIn.mutate({ displayName, homeCity }),
    startOver: () => {
      attempt.current = { code: '' };
      setStep('contact');
    },
  };
}
