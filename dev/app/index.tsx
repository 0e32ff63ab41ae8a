import '@expo/metro-runtime';
import { QueryClientProvider } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/App';
import { serverNow } from '@/lib/clock';
import { colors } from '@/lib/design/tokens';
import { queryClient } from '@/lib/query-client';
import { googleMap } from '@/lib/services/google-map';
import type { Services } from '@/lib/services/services';
import { usePanelShown } from './browser-tests';
import { emulators } from './emulators';
import { browserMap } from './map/browser-map';
import { callShowingCodes } from './panel/actions';
import { DevPanel } from './panel/DevPanel';
import { testPaymentSheet } from './payments/test-payment-sheet';
import { TestPaymentSheet } from './payments/TestPaymentSheet';
import { createLocalPush } from './push/local-push';

const push = createLocalPush();
setInterval(() => push.deliverDue(serverNow()), 1000);

const services: Services = {
  firebase: { ...emulators, call: callShowingCodes },
  push,
  crashReports: null,
  map: Platform.OS === 'web' ? browserMap : googleMap(Constants.expoConfig?.extra?.settings),
  paymentSheet: testPaymentSheet,
  linkOrigin: null,
};

function DevApp(): ReactNode {
  const panelShown = usePanelShown();
  return (
    <SafeAreaProvider style={{ backgroundColor: colors.page }}>
      <App services={services} />
      <TestPaymentSheet />
      <QueryClientProvider client={queryClient}>{panelShown && <DevPanel push={push} />}</QueryClientProvider>
    </SafeAreaProvider>
  );
}

registerRootComponent(DevApp);
