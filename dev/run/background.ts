import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { emulatorLog } from './emulator-log';
import { refreshFunctions } from './functions';
import { runCommand, untilStopped, waitFor } from './processes';
import { appUrl, stackFolder } from './settings';
import { runningStack, seed, startStack, TEST_PARALLEL } from './stack';
import { exportWeb, serveWeb } from './web';

const USAGE = 'Usage: npm run stack -- up [--web] [--demo | --empty] | status | down';

/** The detached process that owns the stack. */
async function hold(): Promise<void> {
  await startStack({
    parallel: TEST_PARALLEL,
    background: true,
    countReads: true,
    alongside: serveWeb,
  });
  process.send?.('ready');
  await untilStopped();
}

async function detach(): Promise<void> {
  mkdirSync(stackFolder, { recursive: true });
  const log = path.join(stackFolder, 'stack.log');
  const output = openSync(log, 'w');
  const holder = fork(__filename, ['hold'], { detached: true, stdio: ['ignore', output, output, 'ipc'] });
  const [message] = await Promise.race([once(holder, 'message'), once(holder, 'exit')]);
  if (message !== 'ready') throw new Error(readFileSync(log, 'utf8').trim());
}

async function down(): Promise<void> {
  const running = runningStack();
  if (!running?.background) return;
  process.kill(running.pid, 'SIGTERM');
  await waitFor('the stack to stop', () => !runningStack());
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { web: { type: 'boolean' }, demo: { type: 'boolean' }, empty: { type: 'boolean' } },
  });
  switch (positionals[0]) {
    case 'hold':
      return hold();
    case 'up':
      await (runningStack()?.background ? refreshFunctions() : detach());
      await Promise.all([
        values.web && exportWeb(),
        (values.demo || values.empty) && seed(values.demo ? 'demo' : 'empty'),
      ]);
      break;
    case 'down':
      await down();
      break;
    case 'status':
      break;
    default:
      throw new Error(USAGE);
  }
  console.log(
    runningStack()?.background
      ? `The stack is up at ${appUrl}, and logs to ${emulatorLog}`
      : 'No stack is running in the background.',
  );
});
