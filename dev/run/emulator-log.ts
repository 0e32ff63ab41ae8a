import type { ChildProcess } from 'node:child_process';
import { openSync, readFileSync, statSync, writeSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { waitFor } from './processes';
import { stackFolder } from './settings';

export const emulatorLog = path.join(stackFolder, 'emulators.log');
export const READY = 'All emulators ready';
const LOAD_FAILED = /Failed to (load function definition|start functions).*/s;
const ROUTINE =
  /Callable request verification passed|MOTD|firebase login|"node" version|outdated version|Emulator UI|drop support/;

/** Keeps all that the emulators print. `echo` also shows their warnings and what the functions log. */
export function recordLog(emulators: ChildProcess, echo: boolean): void {
  const file = openSync(emulatorLog, 'w');
  for (const input of [emulators.stdout, emulators.stderr]) {
    if (!input) continue;
    createInterface({ input }).on('line', (line) => {
      writeSync(file, `${line}\n`);
      if (echo && /^[>⚠⬢!]/.test(line) && !ROUTINE.test(line)) console.log(line);
    });
  }
}

export function endOfLog(): number {
  return statSync(emulatorLog).size;
}

/** The emulators carry on with no functions when the bundle throws, so that is looked for too. */
export async function waitForLog(text: string, from = 0): Promise<void> {
  await waitFor(`the emulators. See ${emulatorLog}`, () => {
    const log = readFileSync(emulatorLog).subarray(from).toString();
    const failure = LOAD_FAILED.exec(log);
    if (failure) throw new Error(`${failure[0].trim()}\nSee ${emulatorLog}`);
    return log.includes(text);
  });
}
