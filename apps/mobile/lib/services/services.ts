import { createContext } from 'react';
import type { CrashReports } from './crash-reports';
import type { FirebaseConnection } from './firebase';
import type { MapService } from './map';
import type { PaymentSheet } from './payment-sheet';
import type { PushService } from './push';

/** Everything that faces outward. An entry hands these to `App`; `null` means that the part is not set up. */
export interface Services {
  firebase: FirebaseConnection;
  push: PushService | null;
  crashReports: CrashReports | null;
  map: MapService | null;
  paymentSheet: PaymentSheet | null;
  /** Where shared links point, such as `https://banquette.example`. */
  linkOrigin: string | null;
}

export const ServicesContext = createContext<Services | null>(null);
