import type { QueryKey } from '@tanstack/react-query';
import {
  getDocsFromServer,
  limit,
  query,
  startAfter,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { usePages, type Paged } from './usePages';

export type { Paged };

type Cursor<Row> = QueryDocumentSnapshot<Row> | null;

async function readPage<Row>(
  rows: Query<Row>,
  after: Cursor<Row>,
  pageSize: number,
): Promise<{ items: Row[]; next: Cursor<Row> }> {
  // One row beyond the page tells whether another page exists.
  const { docs } = await getDocsFromServer(
    query(rows, ...(after ? [startAfter(after)] : []), limit(pageSize + 1)),
  );
  const page = docs.slice(0, pageSize);
  return {
    items: page.map((row) => row.data()),
    next: docs.length > pageSize ? (page.at(-1) ?? null) : null,
  };
}

/** Reads an ordered query a page at a time. A null `rows` turns the hook off. */
export function usePagedQuery<Row>(
  key: QueryKey,
  rows: Query<Row> | null,
  { pageSize = 20, ...options }: { pageSize?: number; staleTime?: number } = {},
): Paged<Row> {
  return usePages(key, rows && ((after: Cursor<Row>) => readPage(rows, after, pageSize)), options);
}
