import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { lookAround, useAccount } from '@/store/account';

/** Greets a newcomer with the welcome screen. One who came by a link is left to look around. */
export function useWelcome(): void {
  const pathname = usePathname();
  const isNewcomer = useAccount((account) => account.userId === null && !account.lookingAround);

  useEffect(() => {
    if (!isNewcomer) return;
    if (pathname === '/') router.replace('/sign-in');
    else if (pathname !== '/sign-in') lookAround();
  }, [isNewcomer, pathname]);
}
