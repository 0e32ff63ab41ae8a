import { getFirestore } from 'firebase-admin/firestore';
import { refuse } from './refuse';
/**
 * One attempt at a transaction. Writes wait for the commit and later reads of a document see them, so steps
 * can be combined in any order. Queries see only what was stored before.
 */
export class Work {
  transaction;
  now;
  peeked;
  facts = [];
  entries = new Map();
  constructor(
    transaction,
    now,
    /** Read a moment ago, so that `peek` need not ask again. */
    peeked,
  ) {
    this.transaction = transaction;
    this.now = now;
    this.peeked = peeked;
  }
  /** Reads and locks documents in one round trip. */
  async getAll(...refs) {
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
  async peek(...refs) {
    const keep = (snapshot) =>
      this.remember(snapshot, { data: snapshot.data(), version: snapshot.updateTime ?? null });
    this.peeked.filter((snapshot) => refs.some((ref) => ref.path === snapshot.ref.path)).forEach(keep);
    const unread = this.unread(refs);
    if (unread.length > 0) (await getFirestore().getAll(...unread)).forEach(keep);
    return this.dataOf(refs);
  }
  async get(ref) {
    const [data] = await this.getAll(ref);
    return data;
  }
  async need(ref) {
    return (await this.get(ref)) ?? refuse('not-found');
  }
  /** Runs a query and locks what it finds. */
  async list(query) {
    const { docs } = await this.transaction.get(query);
    docs.forEach((snapshot) => this.remember(snapshot, { data: snapshot.data() }));
    return docs.flatMap(({ ref }) => this.entries.get(ref.path)?.data ?? []);
  }
  /** Writes a whole document. */
  set(ref, data) {
    this.entries.set(ref.path, { version: this.entries.get(ref.path)?.version, data, write: 'set' });
  }
  /** Writes a document that must not exist yet, with no read. If it does, the transaction runs again. */
  create(ref, data) {
    this.entries.set(ref.path, { version: null, data, write: 'set' });
  }
  /** Replaces top-level fields. */
  update(ref, changes) {
    const entry = this.entries.get(ref.path);
    if (!entry?.data) throw new Error(`Read ${ref.path} before updating it.`);
    entry.data = { ...entry.data, ...changes };
    if (typeof entry.write !== 'string') entry.write = { changes: { ...entry.write?.changes, ...changes } };
  }
  delete(ref) {
    this.entries.set(ref.path, { ...this.entries.get(ref.path), data: undefined, write: 'delete' });
  }
  /** Records a fact with the writes. Features react to it after the commit. */
  emit(fact) {
    this.facts.push(fact);
  }
  /** Hands the writes to the transaction, one for each document. */
  flush() {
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
  unread(refs) {
    const paths = new Set(refs.map((ref) => ref.path).filter((path) => !this.entries.has(path)));
    return [...paths].map((path) => getFirestore().doc(path));
  }
  remember({ ref }, entry) {
    if (!this.entries.has(ref.path)) this.entries.set(ref.path, entry);
  }
  dataOf(refs) {
    return refs.map((ref) => this.entries.get(ref.path)?.data);
  }
}
