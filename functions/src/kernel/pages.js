const PAGE_SIZE = 100;
const AT_ONCE = 10;
/** Walks a query of any size, holding one page at a time. */
export async function* pagesOf(query) {
  for (let next = query; ;) {
    const { docs } = await next.limit(PAGE_SIZE).get();
    yield docs;
    if (docs.length < PAGE_SIZE) return;
    next = query.startAfter(docs.at(-1));
  }
}
/** Acts on every item, a few at a time, and returns what was thrown. */
export async function tryEach(items, act) {
  const errors = [];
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
export async function forEachDoc(query, act) {
  const errors = [];
  for await (const docs of pagesOf(query)) errors.push(...(await tryEach(docs, act)));
  if (errors.length > 0) throw new Error(`${errors.length} documents failed.`, { cause: errors[0] });
}
/** What is due, oldest first. */
export function due(query, now) {
  return query.where('dueAt', '<=', now).orderBy('dueAt');
}
