import type { Firestore } from 'firebase/firestore';
import { use } from 'react';
import { ServicesContext, type Services } from '@/lib/services/services';

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs <App services={…}> above it.');
  return services;
}

export function useDb(): Firestore {
  return useServices().firebase.db;
}
