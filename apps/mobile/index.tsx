import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { NotSetUp } from '@/components/root/NotSetUp';
import { startCrashReports } from '@/lib/services/crash-reports';
import { connectFirebase } from '@/lib/services/firebase';
import { googleMap } from '@/lib/services/google-map';
import type { Services } from '@/lib/services/services';
import { readSettings, type Settings } from '@/lib/settings';
import { App } from './App';

function createServices(settings: Settings): Services {
  const { EXPO_PUBLIC_SENTRY_DSN: dsn, EXPO_PUBLIC_LINK_DOMAIN: linkDomain } = settings;
  return {
    firebase: connectFirebase({
      apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
    }),
    crashReports: dsn ? startCrashReports(dsn) : null,
    linkOrigin: linkDomain ? `https://${linkDomain}` : null,
    map: googleMap(settings),
    // No vendor is chosen for these two. Their adapters are handed in here.
    push: null,
    paymentSheet: null,
  };
}

const result = readSettings(Constants.expoConfig?.extra?.settings);

if (result.ok) {
  if (result.unset.length > 0) console.warn(`Banquette runs without ${result.unset.join(', ')}.`);
  const services = createServices(result.settings);
  registerRootComponent(() => <App services={services} />);
} else {
  registerRootComponent(() => <NotSetUp problems={result.problems} />);
}
