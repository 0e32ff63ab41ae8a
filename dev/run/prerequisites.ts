import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import { LOOPBACK, ports } from './settings';

/** The first version number that a program prints, or null when it does not run. */
function versionOf(program: string, flag: string): string | null {
  const { status, stdout, stderr } = spawnSync(program, [flag], {
    encoding: 'utf8',
    env: { ...process.env, NO_UPDATE_NOTIFIER: '1' },
  });
  return status === 0 ? (/(?:^|version ")(\d+[.\d]*)/m.exec(stdout + stderr)?.[1] ?? null) : null;
}

function requireVersion(name: string, found: string | null, least: string, cure: string): void {
  if (found === null) throw new Error(`${name} ${least} or newer must be on your PATH. ${cure}`);
  if (found.localeCompare(least, 'en', { numeric: true }) < 0) {
    throw new Error(`${name} is at ${found}, and ${least} or newer is needed. ${cure}`);
  }
}

function isFree(port: number, host: string): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

export async function checkPrerequisites(host = LOOPBACK): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (await isFree(port, host)) continue;
    throw new Error(
      `Port ${port} (${name}) is in use. Stop what holds it, or set BANQUETTE_PORT_OFFSET to another multiple of 100.`,
    );
  }
  requireVersion('Java', versionOf('java', '-version'), '11', 'The Firestore emulator runs on it.');
  requireVersion(
    'The Firebase CLI',
    versionOf('firebase', '--version'),
    '14.27',
    'Run: npm install --global firebase-tools',
  );
}
