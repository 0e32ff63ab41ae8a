import { movableClock } from './clock';
import { localMail, localSms } from './outbox';
import { localPayments } from './payments';
export const standIns = {
    clock: movableClock,
    mail: localMail,
    sms: localSms,
    payments: localPayments,
};
