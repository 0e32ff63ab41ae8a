import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 100;
const AT_ONCE = 10;

/** Walks a query of any size, holding one page at a time. */
export async function* pagesOf<T>(query: Query<T>): AsyncGenerator<QueryDocumentSnapshot<T>[]> {
  for (let next = query; ;) {
    const { docs } = await next.limit(PAGE_SIZE).get();
    yield docs;
    if (docs.length < PAGE_SIZE) return;
    next = query.startAfter(docs.at(-1));
  }
}

/** Acts on every item, a few at a time, and returns what was thrown. */
export async function tryEach<T>(items: T[], act: (item: T) => Promise<unknown>): Promise<unknown[]> {
  const errors: unknown[] = [];
  const queue = items.values();
  await Promise.all(
    Array.from({ length: AT_ONCE }, async () => {
      for (const item of queue) {
        try {
          await act(item);
        } catch (error) {
          errors.push(error);
        }
      }
    }),
  );
  return errors;
}

/** Acts on every document of a query. One that fails does not stop the rest: the error is thrown at the end. */
export async function forEachDoc<T>(
  query: Query<T>,
  act: (doc: QueryDocumentSnapshot<T>) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  for await (const docs of pagesOf(query)) errors.push(...(await tryEach(docs, act)));
  if (errors.length > 0) throw new Error(`${errors.length} documents failed.`, { cause: errors[0] });
}

export function deleteAll<T>(query: Query<T>): Promise<void> {
  return forEachDoc(query, (doc) => doc.ref.delete());
}

/** What is due, oldest first. */
export function due<T>(query: Query<T>, now: number): Query<T> {
  return query.where('dueAt', '<=', now).orderBy('dueAt');
}
