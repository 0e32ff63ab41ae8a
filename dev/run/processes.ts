import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import treeKill from 'tree-kill';
import { ROOT } from './settings';

const children = new Set<ChildProcess>();
let ending = false;

/** Starts a program that ends, with all that it starts in turn, when this command does. */
export function start(command: string, args: string[], options: SpawnOptions = {}): ChildProcess {
  if (ending) throw new Error('Stopping.');
  const child = spawn(command, args, {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    env: { ...process.env, ...options.env },
  });
  children.add(child);
  child.once('exit', () => children.delete(child));
  return child;
}

export async function succeeds(child: ChildProcess): Promise<boolean> {
  const [code] = await once(child, 'exit');
  return code === 0;
}

/** Ends the command if a program that it cannot do without stops by itself. */
export function dependOn(child: ChildProcess, whenLost: string): void {
  child.once('exit', () => void end(1, whenLost));
}

// Nothing here has state to save, and a polite stop can leave Firestore's detached JVM behind.
async function kill(child: ChildProcess): Promise<void> {
  const { pid } = child;
  if (pid === undefined) return;
  await Promise.all([once(child, 'exit'), new Promise((resolve) => treeKill(pid, 'SIGKILL', resolve))]);
}

async function end(code: number, message?: string): Promise<void> {
  if (ending) return;
  ending = true;
  if (message) console.error(message);
  await Promise.all([...children].map(kill));
  process.exit(code);
}

/** Runs a command. However it ends, nothing is left running, and a failure is told by its message alone. */
export function runCommand(main: () => Promise<void>): void {
  const fail = (error: unknown): void => void end(1, error instanceof Error ? error.message : String(error));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => void end(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', fail);
  main().then(() => end(Number(process.exitCode ?? 0)), fail);
}

export function untilStopped(): Promise<never> {
  return new Promise(() => {});
}

const PATIENCE_MS = 5 * 60_000;

export async function waitFor(what: string, isDone: () => boolean | Promise<boolean>): Promise<void> {
  const deadline = Date.now() + PATIENCE_MS;
  while (!(await isDone())) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}.`);
    await sleep(200);
  }
}
