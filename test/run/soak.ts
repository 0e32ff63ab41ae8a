import { runCommand, start, succeeds } from '../../dev/run/processes';
import { prepareStack } from './stack';

const OPERATIONS = 20_000;
/** A night spends much of its time waiting for locks, so several are played side by side. */
const FIRST_SEEDS = [100, 200, 300, 400];

runCommand(async () => {
  await prepareStack({ browser: false });
  const runs = FIRST_SEEDS.map((seed) => {
    const env = { SOAK_SEED: String(seed), SOAK_OPERATIONS: String(OPERATIONS / FIRST_SEEDS.length) };
    return succeeds(
      start('vitest', ['run', '--project=functions', '--reporter=verbose', 'simulation'], { env }),
    );
  });
  if ((await Promise.all(runs)).includes(false)) throw new Error('A night failed. Its seed is named above.');
  console.log(`${OPERATIONS} operations lost nothing.`);
});
