import { afterAll, beforeAll, describe, expect, jest, test } from '@jest/globals';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { deleteApp } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import type { ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { CrashScreen } from '@/components/root/CrashScreen';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { phoneMap } from '@/lib/map/phone-map';
import { queryClient } from '@/lib/query-client';
import { ServicesContext, type Services } from '@/lib/services/services';
import { lookAround, setAccount } from '@/store/account';
import { emulators } from '../../dev/app/emulators';
import { testPaymentSheet } from '../../dev/app/payments/test-payment-sheet';
import { createLocalPush } from '../../dev/app/push/local-push';
import { APP_FOLDER, ROUTES, urlOf } from '../support/routes';
import type { World } from '../support/world';

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const TABLET = { width: 1194, height: 834, scale: 2, fontScale: 1 };

const services: Services = {
  firebase: emulators,
  push: createLocalPush(),
  crashReports: null,
  map: phoneMap,
  paymentSheet: testPaymentSheet,
  linkOrigin: null,
};

function Providers({ children }: { children: ReactNode }) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

const world: World = JSON.parse(process.env.BANQUETTE_WORLD);

async function expectToRender(route: string, window = PHONE) {
  const logged = jest
    .spyOn(console, 'error')
    .mockClear()
    .mockImplementation(() => undefined);
  Dimensions.set({ window, screen: window });
  renderRouter(APP_FOLDER, { initialUrl: urlOf(route, world.ids), wrapper: Providers });

  jest.useRealTimers();

  await waitFor(
    () => {
      expect(queryClient.isFetching()).toBe(0);
      expect(screen.UNSAFE_queryAllByType(Skeleton).length).toBe(0);
      expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0);
    },
    { timeout: 30_000, interval: 100 },
  );

  const failures = [
    ...screen.UNSAFE_queryAllByType(CrashScreen),
    ...screen.UNSAFE_queryAllByType(ErrorState),
  ];
  expect(failures.map(({ props }) => props.error.cause?.stack ?? props.error.stack)).toEqual([]);
  // Listeners answer when they will, which React reports as an update outside `act`.
  expect(logged.mock.calls.filter(([message]) => !String(message).includes('act('))).toEqual([]);
}

afterAll(async () => {
  queryClient.clear();
  await deleteApp(emulators.auth.app);
});

describe('for a visitor', () => {
  beforeAll(lookAround);
  test.each(['/', '/sign-in', '/bookings', '/social', '/profile', '/venue/[id]', '/invite/[token]'])(
    '%s renders',
    (route) => expectToRender(route),
  );
});

describe('signed in', () => {
  beforeAll(async () => setAccount((await signInWithCustomToken(emulators.auth, world.token)).user.uid));
  test.each(ROUTES)('%s renders', (route) => expectToRender(route));
  test.each(ROUTES.filter((route) => /^\/(ops|admin)/.test(route)))('%s renders on a tablet', (route) =>
    expectToRender(route, TABLET),
  );
});
