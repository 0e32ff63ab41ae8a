import { execFileSync } from 'node:child_process';
import { dropIdleWorkers } from '../../dev/run/functions';
import { runningStack } from '../../dev/run/stack';

/** About 125 MB each. */
const MOST_WORKERS = 60;

/** Keeps a long run inside the machine's memory, at the price of some cold starts. */
export async function limitWorkers(most = MOST_WORKERS) {
  const emulators = String(runningStack()?.emulatorsPid);
  const parents = execFileSync('ps', ['-A', '-o', 'ppid='], { encoding: 'utf8' }).split(/\s+/);
  if (parents.filter((parent) => parent === emulators).length > most) await dropIdleWorkers();
}
