import { describe } from 'vitest';
import { localMail, localSms, sentMessages } from '../../dev/functions/src/outbox';
import { localPayments } from '../../dev/functions/src/payments';
import { standIns } from '../../dev/functions/src/services';
import { messageServiceContract } from '../contracts/messages';
import { paymentServiceContract } from '../contracts/payments';
import { serverWith } from '../support/in-process';

serverWith(standIns);

describe('the payment stand-in', () => {
  paymentServiceContract(localPayments, { ok: 'test_ok', declined: 'test_declined' });
});

describe.each([
  ['mail', localMail, 'contract@example.com'],
  ['SMS', localSms, '+13125550100'],
])('the %s stand-in', (_, service, to) => {
  messageServiceContract(service, to, async () => (await sentMessages(to)).map(({ text }) => text));
});
