import { runCommand } from '../../dev/run/processes';
import { runningStack } from '../../dev/run/stack';
import { checkIndexes } from './index-check';

runCommand(async () => {
  if (!runningStack())
    throw new Error('This checks the queries that a running stack has seen, and none is up.');
  process.exitCode = (await checkIndexes()).failed;
});
