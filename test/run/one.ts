import { runCommand } from '../../dev/run/processes';
import { runLayer, type Layer } from './layers';
import { prepareStack } from './stack';

runCommand(async () => {
  const [layer, ...args] = process.argv.slice(2) as [Layer, ...string[]];
  await prepareStack({ browser: layer === 'e2e' });
  if ((await runLayer(layer, args)).failed) process.exitCode = 1;
});
