import { HOUR } from '@banquette/core/shared/dates';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { onAuthStateChanged } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { restoreClock } from '@/lib/clock';
import { watchConnection } from '@/lib/connection';
import { stopAllListeners } from '@/lib/live/listener';
import { removeCopiesOfOthers, trimCopies } from '@/lib/live/offline-copy';
import { queryClient } from '@/lib/query-client';
import { onAccountChange, restoreAccount, setAccount } from '@/store/account';
import { useServices } from './useServices';

function forgetOtherAccounts(userId: string | null): void {
  stopAllListeners();
  void queryClient.resetQueries();
  queryClient.getMutationCache().clear();
  void removeCopiesOfOthers(userId);
}

/** Ties the caches to the network, the foreground and Firebase Auth. True once screens can render. */
export function useStartUp(): boolean {
  const { auth, db } = useServices().firebase;
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    // Firestore is slow to notice a lost network and gets no signal of its return, so it is told of both.
    const unsubscribe = onlineManager.subscribe(
      (online) => void (online ? enableNetwork(db) : disableNetwork(db)),
    );
    onlineManager.setEventListener(watchConnection);
    return unsubscribe;
  }, [db]);

  useEffect(() => {
    const watcher = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => watcher.remove();
  }, []);

  useEffect(() => {
    void Promise.all([restoreAccount(), restoreClock()]).then(() => setRestored(true));
    return onAccountChange(forgetOtherAccounts);
  }, []);

  useEffect(
    () => (restored ? onAuthStateChanged(auth, (user) => setAccount(user?.uid ?? null)) : undefined),
    [auth, restored],
  );

  useEffect(() => {
    void trimCopies();
    const timer = setInterval(trimCopies, HOUR);
    return () => clearInterval(timer);
  }, []);

  return restored;
}
