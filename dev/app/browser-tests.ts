import { signInWithCustomToken } from 'firebase/auth';
import * as z from 'zod';
import { create } from 'zustand';
import { readStored, store } from '@/lib/storage';
import { setAccount } from '@/store/account';
import { emulators } from './emulators';

const STORAGE_KEY = 'banquette-dev:under-test';

/** False on a device that a test has signed in, whose screenshots show the app alone. */
export const usePanelShown = create<boolean>(() => false);
void readStored(STORAGE_KEY, z.boolean()).then((underTest) => usePanelShown.setState(!underTest));

async function signIn(token: string): Promise<void> {
  const { user } = await signInWithCustomToken(emulators.auth, token);
  // A test reloads at once, perhaps before the app has heard from Auth.
  setAccount(user.uid);
  await store(STORAGE_KEY, true);
}

Object.assign(globalThis, { banquetteDev: { signIn } });
