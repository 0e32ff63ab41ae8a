import {
  FieldValue,
  getFirestore,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Fact } from './facts';
import { refuse } from './refuse';

/** A reference to a document of any type. */
export type AnyRef = Pick<DocumentReference, 'path'>;
export type DataOf<Refs> = {
  [I in keyof Refs]: Refs[I] extends DocumentReference<infer T> ? T | undefined : never;
};

interface Entry {
  data: DocumentData | undefined;
  /** Set when no lock is held: the version that a write must still find, or null for "must not exist". */
  version?: Timestamp | null;
  write?: 'set' | 'delete' | { changes: DocumentData };
}

/**
 * One attempt at a transaction. Writes wait for the commit and later reads of a document see them, so steps
 * can be combined in any order. Queries see only what was stored before.
 */
export class Work {
  readonly facts: Fact[] = [];
  private readonly entries = new Map<string, Entry>();

  constructor(
    private readonly transaction: Transaction,
    readonly now: number,
    /** Read a moment ago, so that `peek` need not ask again. */
    private readonly peeked: DocumentSnapshot[],
  ) {}

  /** Reads and locks documents in one round trip. */
  async getAll<const Refs extends readonly AnyRef[]>(...refs: Refs): Promise<DataOf<Refs>> {
    const unread = this.unread(refs);
    for (const snapshot of unread.length > 0 ? await this.transaction.getAll(...unread) : []) {
      this.remember(snapshot, { data: snapshot.data() });
    }
    return this.dataOf(refs);
  }

  /**
   * Reads without a lock, for documents that many want at once. A write to one commits only if it has not
   * changed since; otherwise the whole transaction runs again. One that is only read is not protected.
   */
  async peek<const Refs extends readonly AnyRef[]>(...refs: Refs): Promise<DataOf<Refs>> {
    const keep = (snapshot: DocumentSnapshot): void =>
      this.remember(snapshot, { data: snapshot.data(), version: snapshot.updateTime ?? null });
    this.peeked.filter((snapshot) => refs.some((ref) => ref.path === snapshot.ref.path)).forEach(keep);
    const unread = this.unread(refs);
    if (unread.length > 0) (await getFirestore().getAll(...unread)).forEach(keep);
    return this.dataOf(refs);
  }

  async get<T>(ref: DocumentReference<T>): Promise<T | undefined> {
    const [data] = await this.getAll(ref);
    return data;
  }

  async need<T>(ref: DocumentReference<T>): Promise<T> {
    return (await this.get(ref)) ?? refuse('not-found');
  }

  /** Runs a query and locks what it finds. */
  async list<T>(query: Query<T>): Promise<T[]> {
    const { docs } = await this.transaction.get(query as Query);
    docs.forEach((snapshot) => this.remember(snapshot, { data: snapshot.data() }));
    return docs.flatMap(({ ref }) => (this.entries.get(ref.path)?.data as T | undefined) ?? []);
  }

  /** Writes a whole document. */
  set<T extends DocumentData>(ref: DocumentReference<T>, data: NoInfer<T>): void {
    this.entries.set(ref.path, { version: this.entries.get(ref.path)?.version, data, write: 'set' });
  }

  /** Writes a document that must not exist yet, with no read. If it does, the transaction runs again. */
  create<T extends DocumentData>(ref: DocumentReference<T>, data: NoInfer<T>): void {
    this.entries.set(ref.path, { version: null, data, write: 'set' });
  }

  /** Replaces top-level fields. */
  update<T extends DocumentData>(ref: DocumentReference<T>, changes: Partial<NoInfer<T>>): void {
    const entry = this.entries.get(ref.path);
    if (!entry?.data) throw new Error(`Read ${ref.path} before updating it.`);
    entry.data = { ...entry.data, ...changes };
    if (typeof entry.write !== 'string') entry.write = { changes: { ...entry.write?.changes, ...changes } };
  }

  /**
   * Adds to the end of a list, whatever the document has become since it was read, so a crowd never collides.
   * It must be the last use of that document in this transaction.
   */
  append<Field extends string, T extends Record<Field, object[]>>(
    ref: DocumentReference<T>,
    field: Field,
    item: T[Field][number],
  ): void {
    this.entries.set(ref.path, {
      data: undefined,
      write: { changes: { [field]: FieldValue.arrayUnion(item) } },
    });
  }

  delete(ref: AnyRef): void {
    this.entries.set(ref.path, { ...this.entries.get(ref.path), data: undefined, write: 'delete' });
  }

  /** Records a fact with the writes. Features react to it after the commit. */
  emit(fact: Fact): void {
    this.facts.push(fact);
  }

  /** Hands the writes to the transaction, one for each document. */
  flush(): void {
    for (const [path, { data, version, write }] of this.entries) {
      if (!write || (version === null && !data)) continue;
      const ref = getFirestore().doc(path);
      const fields = typeof write === 'string' ? (data ?? {}) : write.changes;
      if (write === 'delete') this.transaction.delete(ref, version ? { lastUpdateTime: version } : undefined);
      else if (version) this.transaction.update(ref, fields, { lastUpdateTime: version });
      else if (version === null) this.transaction.create(ref, fields);
      else if (write === 'set') this.transaction.set(ref, fields);
      else this.transaction.update(ref, fields);
    }
  }

  private unread(refs: readonly AnyRef[]): DocumentReference[] {
    const paths = new Set(refs.map((ref) => ref.path).filter((path) => !this.entries.has(path)));
    return [...paths].map((path) => getFirestore().doc(path));
  }

  private remember({ ref }: DocumentSnapshot, entry: Entry): void {
    if (!this.entries.has(ref.path)) this.entries.set(ref.path, entry);
  }

  private dataOf<Refs extends readonly AnyRef[]>(refs: Refs): DataOf<Refs> {
    return refs.map((ref) => this.entries.get(ref.path)?.data) as DataOf<Refs>;
  }
}
