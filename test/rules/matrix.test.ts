import { readdirSync, readFileSync } from 'node:fs';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { afterAll, expect, test } from 'vitest';
import { ANYONE, isAllowed, setStage } from './cast';
import { MATRIX } from './matrix';

const { put, as, close } = await setStage();
afterAll(close);

/** Those who should be refused go first, so that they meet the document as it was. */
async function whoCan(attempt, expected: string[] = []) {
  const allowed = [];
  for (const actors of [ANYONE.filter((actor) => !expected.includes(actor)), expected]) {
    const answers = await Promise.all(actors.map((actor) => isAllowed(attempt(as(actor)))));
    allowed.push(...actors.filter((_, index) => answers[index]));
  }
  return allowed;
}

test.each(MATRIX)(
  '%s',
  async (path, { data = { any: 1 }, change = { any: 2 }, where: filter, read = [], ...row }) => {
    const expected = { get: read, list: read, create: [], update: [], delete: [], ...row };
    const all = (db) => collection(db, path.replace(/\/[^/]+$/, ''));

    await put({ [path]: null });
    const create = await whoCan((db) => setDoc(doc(db, path), data), expected.create);
    await put({ [path]: data });
    const found = {
      create,
      get: await whoCan((db) => getDoc(doc(db, path)), expected.get),
      list: await whoCan((db) => getDocs(filter ? query(all(db), where(...filter)) : all(db)), expected.list),
      update: await whoCan((db) => updateDoc(doc(db, path), change), expected.update),
      delete: await whoCan((db) => deleteDoc(doc(db, path)), expected.delete),
    };
    await put({ [path]: data });

    expect(found).toEqual(expected);
    if (filter) expect(await isAllowed(getDocs(all(as('owner')))), 'a list with no filter').toBe(false);
  },
);

test('every collection that the server or the rules name is in the matrix', () => {
  const server = readdirSync('functions/src', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.ts'))
    .map((file) => readFileSync(`functions/src/${file}`, 'utf8'))
    .join('\n');
  const named = [
    ...server.matchAll(/\bcollection(?:Group)?(?:<[^(]*>)?\(\s*['`](?:[^'`]*\/)?(\w+)['`]/g),
    ...readFileSync('firestore.rules', 'utf8').matchAll(/match \/(?!databases)(\w+)\//g),
  ].map((match) => match[1]);
  const covered = MATRIX.map(([path]) => path.split('/').at(-2));
  expect(new Set(named)).toEqual(new Set(covered));
});
