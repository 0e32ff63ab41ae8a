import { LOOPBACK, ports } from '../../dev/run/settings';

interface StoredDoc {
  name: string;
  fields: object;
  updateTime: string;
}

/** All of a project's Firestore at once, for a test that has the project to itself. */
export function wholeDatabase(projectId: string) {
  const documents = `v1/projects/${projectId}/databases/(default)/documents`;

  async function request(method: string, path: string, body?: object) {
    const response = await fetch(`http://${LOOPBACK}:${ports.firestore}/${path}`, {
      method,
      headers: { Authorization: 'Bearer owner' },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(await response.text());
    return response.json();
  }

  async function dump(select?: object): Promise<StoredDoc[]> {
    const structuredQuery = { from: [{ allDescendants: true }], select };
    const rows = await request('POST', `${documents}:runQuery`, { structuredQuery });
    return (rows as { document?: StoredDoc }[]).flatMap((row) => row.document ?? []);
  }

  const clear = () => request('DELETE', `emulator/${documents}`);
  return {
    clear,
    dump,
    /** Each document's path with the time of its last change. */
    versions: async () =>
      (await dump({ fields: [{ fieldPath: '__name__' }] })).map(
        ({ name, updateTime }) => `${name} ${updateTime}`,
      ),
    async restore(docs: StoredDoc[]) {
      await clear();
      await request('POST', `${documents}:commit`, {
        writes: docs.map(({ name, fields }) => ({ update: { name, fields } })),
      });
    },
  };
}
