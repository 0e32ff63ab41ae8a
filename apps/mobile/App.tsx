import './global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import Head from 'expo-router/head';
import type { ReactNode } from 'react';
import { queryClient } from '@/lib/query-client';
import { ServicesContext, type Services } from '@/lib/services/services';

// The routes are found from here, not by Expo, so that an entry in another project can render them too.
const routes = require.context('./app', true, /\.tsx$/, 'sync');

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <Head.Provider>
          <ExpoRoot context={routes} />
        </Head.Provider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
