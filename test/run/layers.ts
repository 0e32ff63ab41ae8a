import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { start, succeeds } from '../../dev/run/processes';
import { emulatorEnv, stackFolder } from '../../dev/run/settings';

// The browser goes last. After its listeners the emulator commits so slowly that a race runs into lock timeouts.
export const LAYERS = ['unit', 'phone', 'rules', 'functions', 'races', 'e2e'] as const;
export type Layer = (typeof LAYERS)[number];

export interface Tally {
  passed: number;
  failed: number;
}

/** Jest and Vitest write the first two fields, and Playwright the last. */
interface Report {
  numPassedTests?: number;
  numFailedTests?: number;
  stats?: { expected: number; unexpected: number };
}

function commandOf(layer: Layer, report: string): [string, ...string[]] {
  if (layer === 'phone')
    return ['jest', '--config=test/phone/jest.config.js', '--json', `--outputFile=${report}`];
  if (layer === 'e2e') return ['playwright', 'test', '--reporter=list,json'];
  return [
    'vitest',
    'run',
    `--project=${layer}`,
    '--reporter=default',
    '--reporter=json',
    `--outputFile=${report}`,
  ];
}

export async function runLayer(layer: Layer, extraArgs: string[] = []): Promise<Tally> {
  const file = path.join(stackFolder, `${layer}-report.json`);
  mkdirSync(stackFolder, { recursive: true });
  rmSync(file, { force: true });

  const [command, ...args] = commandOf(layer, file);
  const env = { ...emulatorEnv, PLAYWRIGHT_JSON_OUTPUT_FILE: file };
  const ok = await succeeds(start(command, [...args, ...extraArgs], { env }));

  const report: Report = existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {};
  const failed = report.stats?.unexpected ?? report.numFailedTests ?? 0;
  // A file that does not load fails the run with no failed test to count.
  return {
    passed: report.stats?.expected ?? report.numPassedTests ?? 0,
    failed: Math.max(failed, ok ? 0 : 1),
  };
}
