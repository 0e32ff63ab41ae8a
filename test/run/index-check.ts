import { readFileSync } from 'node:fs';
import path from 'node:path';
import { emulatorEnv, PROJECT_ID, ROOT } from '../../dev/run/settings';
import type { Tally } from './layers';
import { missingIndexes, type Index, type IndexFile } from './missing-indexes';

interface Usage {
  reports?: { index: Omit<Index, 'collectionGroup'> & { name: string } }[];
}

async function usedIndexes(): Promise<Index[]> {
  const project = `projects/${PROJECT_ID}`;
  const response = await fetch(
    `http://${emulatorEnv.FIRESTORE_EMULATOR_HOST}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`The emulator gave no index report: ${response.status}.`);
  const { reports = [] } = (await response.json()) as Usage;
  return reports
    .map(({ index: { name, queryScope, fields } }) => ({
      collectionGroup: name.replace(/.*\/collectionGroups\/([^/]+).*/, '$1'),
      queryScope,
      fields,
    }))
    .sort((a, b) => a.collectionGroup.localeCompare(b.collectionGroup));
}

/** The emulator answers any query, where hosted Firestore refuses one that has no index. */
export async function checkIndexes(): Promise<Tally> {
  const declared: IndexFile = JSON.parse(readFileSync(path.join(ROOT, 'firestore.indexes.json'), 'utf8'));
  const used = await usedIndexes();
  const lacking = Object.entries(missingIndexes(used, declared)).filter(([, entries]) => entries.length > 0);

  for (const [list, entries] of lacking) {
    console.log(`\nAdd to "${list}" in firestore.indexes.json:`);
    for (const entry of entries) console.log(`${JSON.stringify(entry)},`);
  }
  if (lacking.length > 0) return { passed: 0, failed: 1 };
  console.log(`firestore.indexes.json has all ${used.length} indexes that the queries needed.`);
  return { passed: 1, failed: 0 };
}
