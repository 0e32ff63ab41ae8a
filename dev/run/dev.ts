import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { callDev, watchFunctions } from './functions';
import { runCommand } from './processes';
import { appUrl, LOOPBACK, ports } from './settings';
import { startStack } from './stack';
import { startDevServer } from './web';

const SWEEP_EVERY_MS = 60_000;

function findLanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!found) throw new Error('--lan needs a local network, and this computer is on none.');
  return found.address;
}

runCommand(async () => {
  const { values } = parseArgs({ options: { empty: { type: 'boolean' }, lan: { type: 'boolean' } } });
  const lanAddress = values.lan ? findLanAddress() : null;

  await startStack({
    parallel: Number(process.env.FUNCTIONS_EMULATOR_PARALLEL ?? 4),
    host: lanAddress ? '0.0.0.0' : LOOPBACK,
    echo: true,
    data: values.empty ? 'empty' : 'demo',
    alongside: () => {
      console.log('Starting the emulators and the app…');
      return Promise.all([watchFunctions(), startDevServer(lanAddress)]);
    },
  });

  console.log(`\nBanquette is ready at ${appUrl} (Ctrl-C stops it)`);
  if (lanAddress) {
    console.log(`On a phone: http://${lanAddress}:${ports.app} (open to anyone on this network)`);
  }

  // The emulator never fires a schedule.
  for (;;) {
    await callDev('devSweep').catch((error: Error) => console.error(`The sweep failed: ${error.message}`));
    await sleep(SWEEP_EVERY_MS);
  }
});
