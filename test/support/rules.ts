import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { LOOPBACK, ports, PROJECT_ID, ROOT } from '../../dev/run/settings';

/** A project of its own, so that its documents fire no trigger and its queries ask for no index. */
export function rulesEnvironment() {
  return initializeTestEnvironment({
    projectId: `${PROJECT_ID}-rules`,
    firestore: {
      host: LOOPBACK,
      port: ports.firestore,
      rules: readFileSync(path.join(ROOT, 'firestore.rules'), 'utf8'),
    },
  });
}
