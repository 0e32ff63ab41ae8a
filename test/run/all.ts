import { runCommand } from '../../dev/run/processes';
import { checkIndexes } from './index-check';
import { LAYERS, runLayer, type Tally } from './layers';
import { prepareStack } from './stack';

runCommand(async () => {
  await prepareStack({ browser: true });

  const total: Tally = { passed: 0, failed: 0 };
  const summary: Record<string, Tally & { seconds: number }> = {};
  for (const step of [...LAYERS, 'indexes'] as const) {
    const began = Date.now();
    const tally = await (step === 'indexes' ? checkIndexes() : runLayer(step));
    summary[step] = { ...tally, seconds: Math.round((Date.now() - began) / 1000) };
    total.passed += tally.passed;
    total.failed += tally.failed;
  }

  console.table(summary);
  console.log(`${total.passed} passed, ${total.failed} failed`);
  if (total.failed) process.exitCode = 1;
});
