import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Firebase exports this from its React Native build but leaves it out of the published types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
