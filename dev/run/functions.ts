import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { build, context, type BuildOptions } from 'esbuild';
import { endOfLog, waitForLog } from './emulator-log';
import { functionsUrl, ROOT } from './settings';

export const devBundle = path.join(ROOT, 'dev/functions/lib/index.js');

const options = {
  absWorkingDir: ROOT,
  entryPoints: ['dev/functions/src/index.ts'],
  outfile: devBundle,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: ['firebase-admin', 'firebase-functions', 'sharp'],
} satisfies BuildOptions;

/** Bundles the dev entry, and says whether that changed it. Any write makes a running emulator reload. */
export async function buildFunctions(): Promise<boolean> {
  const { outputFiles } = await build({ ...options, write: false, logLevel: 'silent' });
  const code = outputFiles.map((file) => file.text).join('');
  if (existsSync(devBundle) && readFileSync(devBundle, 'utf8') === code) return false;
  mkdirSync(path.dirname(devBundle), { recursive: true });
  writeFileSync(devBundle, code);
  return true;
}

export async function watchFunctions(): Promise<void> {
  await (await context(options)).watch();
}

/** Brings the running emulator up to date with the source. */
export async function refreshFunctions(): Promise<void> {
  const from = endOfLog();
  if (!(await buildFunctions())) return;
  await waitForLog('Loaded functions definitions', from);
  // The emulator prints that line just before it retires the old workers.
  await sleep(500);
}

/** Calls one of the dev entry's own functions, which need nobody signed in. */
export async function callDev<Output = unknown>(name: `dev${string}`, data: object = {}): Promise<Output> {
  const response = await fetch(`${functionsUrl}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data }),
  });
  if (!response.ok) throw new Error(`${name} answered ${response.status}: ${await response.text()}`);
  return ((await response.json()) as { result: Output }).result;
}
