import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import firebaseConfig from '../../firebase.dev.json';
import { emulatorLog, READY, recordLog, waitForLog } from './emulator-log';
import { dependOn, start } from './processes';
import { LOOPBACK, portOffset, ports, PROJECT_ID, ROOT, stackFolder } from './settings';

export interface EmulatorOptions {
  /** How many calls may run at once, each in a process of its own. */
  parallel: number;
  /** Where Auth, Firestore and Functions listen. */
  host?: string;
  /** Shows warnings and the functions' own logs. */
  echo?: boolean;
  /** Makes `documentsRead` count, for the bench. */
  countReads?: boolean;
}

const readsFile = path.join(stackFolder, 'reads');
const countingEnv = {
  NODE_OPTIONS: `--require ${JSON.stringify(path.join(__dirname, 'count-reads.js'))}`,
  BANQUETTE_READS_FILE: readsFile,
};

/** How many documents the functions have read since the emulators started. */
export function documentsRead(): number {
  return statSync(readsFile).size;
}

/** The CLI takes ports from its config alone, and a config cannot reach above its folder. */
function writeConfig(host: string): string {
  const config = structuredClone(firebaseConfig);
  const { emulators } = config;
  for (const name of ['auth', 'firestore', 'functions'] as const) {
    Object.assign(emulators[name], { host, port: ports[name] });
  }
  for (const name of ['hub', 'logging', 'eventarc', 'tasks'] as const) emulators[name].port = ports[name];
  emulators.firestore.websocketPort = ports.websocket;

  const file = path.join(ROOT, `.firebase-${portOffset}.json`);
  writeFileSync(file, JSON.stringify(config));
  return file;
}

export async function startEmulators(options: EmulatorOptions): Promise<void> {
  const { parallel, host = LOOPBACK, echo = false } = options;
  const config = writeConfig(host);
  writeFileSync(readsFile, '');
  // The CLI finds a project's hub through a file in TMPDIR, which stacks must not share.
  const temporary = mkdtempSync(path.join(tmpdir(), 'banquette-'));
  process.once('exit', () => {
    for (const made of [config, temporary]) rmSync(made, { recursive: true, force: true });
  });

  const args = ['--config', config, '--project', PROJECT_ID, '--only', 'auth,firestore,functions'];

  const emulators = start('firebase', ['emulators:start', ...args], {
    cwd: stackFolder,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      TMPDIR: temporary,
      FORCE_COLOR: undefined,
      NO_COLOR: '1',
      NO_UPDATE_NOTIFIER: '1',
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_EMULATOR_PARALLEL: String(parallel),
      // Lists the functions through a file. The default is a random port, which may be another stack's.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      ...(options.countReads && countingEnv),
      // Left alone, the JVM grows to a quarter of the machine's memory.
      JAVA_TOOL_OPTIONS: `-Xms128m -Xmx2g ${process.env.JAVA_TOOL_OPTIONS ?? ''}`,
    },
  });
  recordLog(emulators, echo);
  dependOn(emulators, `The emulators stopped. See ${emulatorLog}`);
  await waitForLog(READY);
}
