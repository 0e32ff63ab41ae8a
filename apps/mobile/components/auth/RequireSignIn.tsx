import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useUserId } from '@/hooks/shared/useSession';

interface Props {
  children: ReactNode;
  /** Shown to a visitor instead of sending them to sign-in. */
  fallback?: ReactNode;
}

function SignInAndReturn(): ReactNode {
  const next = useUnstableGlobalHref();
  return next.startsWith('/sign-in') ? null : <Redirect href={{ pathname: '/sign-in', params: { next } }} />;
}

export function RequireSignIn({ children, fallback = <SignInAndReturn /> }: Props): ReactNode {
  const userId = useUserId();
  // The key drops whatever one account had typed or opened when another signs in.
  return userId ? <Fragment key={userId}>{children}</Fragment> : fallback;
}
