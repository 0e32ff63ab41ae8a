import { initializeApp } from 'firebase-admin/app';
import { expect, test } from 'vitest';
import { sentMessages } from '../../dev/functions/src/outbox';
import { standIns } from '../../dev/functions/src/services';
import { PROJECT_ID } from '../../dev/run/settings';
import { changeStatus } from '../../functions/src/booking/lifecycle';
import { createContext } from '../../functions/src/createFunctions';
import { reservations } from '../../functions/src/kernel/collections';
import type { MailService } from '../../functions/src/kernel/services';
import { transact } from '../../functions/src/kernel/transact';
import { adminDb, aHold, aVenue, readDoc, readDocs, START, sweep } from '../support';

initializeApp({ projectId: PROJECT_ID });

/** Confirms a hold in this process, where the mail service can be a broken one. */
async function confirmWith(mail: MailService | null) {
  const { id, host } = await aHold(await aVenue());
  const context = createContext({ ...standIns, clock: { now: () => START }, mail });
  await transact(context, async (work) =>
    changeStatus(work, await work.need(reservations().doc(id)), 'confirmed', { confirmedAt: START }),
  );
  expect(await readDoc(`reservations/${id}`)).toMatchObject({ status: 'confirmed' });
  expect(await readDocs(adminDb.collection(`users/${host.uid}/notifications`))).toHaveLength(1);
  return host;
}

test('a mail that fails leaves the booking confirmed, and the sweep sends it once', async () => {
  const host = await confirmWith({ send: () => Promise.reject(new Error('The mail service is down.')) });
  expect(await sentMessages(host.email)).toEqual([]);
  await sweep();
  await sweep();
  expect(await sentMessages(host.email)).toHaveLength(1);
});

test('with no mail service, the inbox is all there is and nothing is left to retry', async () => {
  const host = await confirmWith(null);
  expect(await readDocs(adminDb.collection('effects').where('fact.userId', '==', host.uid))).toEqual([]);
});
