import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { signInWithCustomToken } from 'firebase/auth';
import { App } from '@/App';
import type { Services } from '@/lib/services/services';
import { setAccount } from '@/store/account';
import { emulators } from './emulators';

const services: Services = {
  firebase: emulators,
  push: null,
  crashReports: null,
  map: null,
  paymentSheet: null,
  linkOrigin: null,
};

// The browser tests' way in.
Object.assign(globalThis, {
  banquetteDev: {
    signIn: async (token: string): Promise<void> => {
      const { user } = await signInWithCustomToken(emulators.auth, token);
      setAccount(user.uid);
    },
  },
});

registerRootComponent(() => <App services={services} />);
