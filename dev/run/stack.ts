import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { startEmulators, type EmulatorOptions } from './emulators';
import { buildFunctions } from './functions';
import { checkPrerequisites } from './prerequisites';
import { start, succeeds } from './processes';
import { emulatorEnv, stackFolder } from './settings';

interface StackOptions extends EmulatorOptions {
  /** `empty` seeds a platform admin and nothing else. */
  data?: 'demo' | 'empty';
  /** Lets test commands use this stack in place of starting their own. */
  background?: boolean;
  /** Work to do while the emulators start, once the ports are known to be free. */
  alongside?: () => Promise<unknown>;
}

export interface RunningStack {
  pid: number;

  parallel: number;
  background: boolean;
}

/** Enough calls at once for a race to be real. Each is a process of about 125 MB. */
export const TEST_PARALLEL = 12;

const record = path.join(stackFolder, 'running.json');

export async function seed(data: 'demo' | 'empty'): Promise<void> {
  const args = ['--import', 'tsx', 'dev/demo/seed.ts', ...(data === 'empty' ? ['--empty'] : [])];
  if (!(await succeeds(start(process.execPath, args, { env: emulatorEnv })))) {
    throw new Error('Seeding failed.');
  }
}

/** Starts the emulators on the dev functions, for as long as this command runs. */
export async function startStack(options: StackOptions): Promise<void> {
  const { parallel, data, background = false, alongside } = options;
  await checkPrerequisites(options.host);
  await buildFunctions();
  mkdirSync(stackFolder, { recursive: true });

  async function startBackEnd(): Promise<void> {
    await startEmulators(options);
    const running: RunningStack = { pid: process.pid, parallel, background };
    writeFileSync(record, JSON.stringify(running));
    process.once('exit', () => rmSync(record, { force: true }));
    if (data) await seed(data);
  }
  await Promise.all([startBackEnd(), alongside?.()]);
}

/** The stack that this checkout has up at this port offset, if any. */
export function runningStack(): RunningStack | null {
  if (!existsSync(record)) return null;
  try {
    const running = JSON.parse(readFileSync(record, 'utf8')) as RunningStack;
    process.kill(running.pid, 0);
    return running;
  } catch {
    return null;
  }
}
