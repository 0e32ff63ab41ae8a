import type { PaymentService } from '../payments/service';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export interface Message {
  /** A normalised e-mail address or E.164 number. */
  to: string;
  /** Plain text, to be delivered as such: it can hold what users typed. */
  text: string;
  /** A message whose key has been seen before is not delivered again. */
  idempotencyKey: string;
}

export interface MailService {
  send(message: Message & { subject: string }): Promise<void>;
}

export interface SmsService {
  send(message: Message): Promise<void>;
}

/** All that faces outward. A call that needs a service that is null refuses and says so. */
export interface Services {
  clock: Clock;
  mail: MailService | null;
  sms: SmsService | null;
  payments: PaymentService | null;
}
