import type { ChildProcess, IOType } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { dependOn, start, succeeds, waitFor } from './processes';
import { appUrl, LOOPBACK, portOffset, ports, ROOT, stackFolder } from './settings';

const devApp = path.join(ROOT, 'dev/app');
const exported = path.join(devApp, 'dist', `stack-${portOffset}`);

function expo(project: string, args: string[], emulatorHost: string, stdout: IOType): ChildProcess {
  // Metro caches files in TMPDIR with the ports already inlined, so each stack needs a cache of its own.
  const cache = path.join(stackFolder, 'metro');
  mkdirSync(cache, { recursive: true });
  // Expo binds "localhost", which must mean the same address as the emulators'.
  return start(process.execPath, ['--dns-result-order=ipv4first', require.resolve('expo/bin/cli'), ...args], {
    cwd: project,
    stdio: ['ignore', stdout, 'inherit'],
    env: {
      TMPDIR: cache,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // The dev server would otherwise compile each deferred part while someone waits for it.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_PUBLIC_EMULATOR_HOST: emulatorHost,
      EXPO_PUBLIC_AUTH_PORT: String(ports.auth),
      EXPO_PUBLIC_FIRESTORE_PORT: String(ports.firestore),
      EXPO_PUBLIC_FUNCTIONS_PORT: String(ports.functions),
    },
  });
}

/** Starts Metro, and has it bundle once so that the first visit is quick. */
export async function startDevServer(lanAddress: string | null): Promise<void> {
  const args = ['start', '--port', String(ports.app), lanAddress ? '--lan' : '--localhost'];
  dependOn(expo(devApp, args, lanAddress ?? LOOPBACK, 'inherit'), "Expo's server stopped.");

  let page = '';
  await waitFor("Expo's server", async () => {
    page = await fetch(appUrl).then(
      (response) => response.text(),
      () => '',
    );
    return page !== '';
  });
  const script = /<script src="([^"]+)"/.exec(page)?.[1];
  if (script) await (await fetch(new URL(script, appUrl))).arrayBuffer();
}

/** Exports a minified web build: by default the dev app's, to where `serveWeb` finds it. */
export async function exportWeb(project = devApp, output = exported): Promise<void> {
  const args = ['export', '--platform', 'web', '--output-dir', output];
  if (!(await succeeds(expo(project, args, LOOPBACK, 'ignore')))) {
    throw new Error('The web export failed.');
  }
}

export async function serveWeb(): Promise<void> {
  // `dev` looks files up on each request, so a new export is served with no restart.
  const server = createServer(sirv(exported, { single: true, dev: true }));
  await once(server.listen(ports.app, LOOPBACK), 'listening');
}
