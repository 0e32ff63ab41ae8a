import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { MailService, SmsService } from '../../functions/src/kernel/services';

/** What the server relies on from a mail or SMS vendor. `received` gives the texts that reached `to`. */
export function messageServiceContract(
  service: MailService | SmsService,
  to: string,
  received: () => Promise<string[]>,
) {
  test('delivers the text unchanged, once for each key', async () => {
    const text = `<b>Café & "Éden"</b> ${randomUUID()}`;
    const message = { to, subject: 'Your table', text, idempotencyKey: randomUUID() };
    await service.send(message);
    await service.send(message);
    expect((await received()).filter((each) => each === text)).toHaveLength(1);
    await service.send({ ...message, idempotencyKey: randomUUID() });
    expect((await received()).filter((each) => each === text)).toHaveLength(2);
  });
}
