import type { Services } from '../../../functions/src/kernel/services';
import { movableClock } from './clock';
import { localMail, localSms } from './outbox';
import { localPayments } from './payments';

export const standIns: Services = {
  clock: movableClock,
  mail: localMail,
  sms: localSms,
  payments: localPayments,
};
