import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SignInScreen } from '@/components/auth/SignInScreen';

export default function SignInRoute(): ReactNode {
  const { next } = useLocalSearchParams();
  // Only a route of this app is followed, never another site.
  const isOwnRoute = typeof next === 'string' && /^\/(?!sign-in)\w/.test(next);
  return <SignInScreen next={isOwnRoute ? next : '/'} />;
}
