import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
// The emulator runs a process for each function, all of them children of one. A file shares the offset among
// them without adding a Firestore read to every call.
const offsetFile = join(tmpdir(), `banquette-clock-${process.ppid}`);
export const movableClock = {
    now: () => Date.now() + (existsSync(offsetFile) ? Number(readFileSync(offsetFile, 'utf8')) : 0),
};
/** Time runs on from `now`. Null is real time. */
export function setClock(now) {
    const draft = `${offsetFile}-${process.pid}`;
    writeFileSync(draft, String(now === null ? 0 : now - Date.now()));
    renameSync(draft, offsetFile);
}
