import { ports } from '../../dev/run/settings';

Object.assign(process.env, {
  EXPO_PUBLIC_AUTH_PORT: String(ports.auth),
  EXPO_PUBLIC_FIRESTORE_PORT: String(ports.firestore),
  EXPO_PUBLIC_FUNCTIONS_PORT: String(ports.functions),
});
