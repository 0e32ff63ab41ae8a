import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Clock } from '../../../functions/src/kernel/services';

// The emulator runs a process for each function, all of them children of one. A file shares the offset among
// them without adding a Firestore read to every call.
const offsetFile = join(tmpdir(), `banquette-clock-${process.ppid}`);

export const movableClock: Clock = {
  now: () => Date.now() + (existsSync(offsetFile) ? Number(readFileSync(offsetFile, 'utf8')) : 0),
};

/** Time runs on from `now`. Null is real time. */
export function setClock(now: number | null): void {
  const draft = `${offsetFile}-${process.pid}`;
  writeFileSync(draft, String(now === null ? 0 : now - Date.now()));
  renameSync(draft, offsetFile);
}
