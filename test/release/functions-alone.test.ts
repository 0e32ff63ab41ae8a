import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { contract } from '@banquette/core/contract';
import { expect, onTestFinished, test } from 'vitest';
import { emulatorEnv, ROOT } from '../../dev/run/settings';

test('the functions folder installs and loads alone, as it must when deployed', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'banquette-functions-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  cpSync(path.join(ROOT, 'functions'), folder, {
    recursive: true,
    filter: (file) => path.basename(file) !== 'node_modules',
  });
  const run = (program: string, ...args: string[]) =>
    execFileSync(program, args, {
      cwd: folder,
      encoding: 'utf8',
      // Vitest points NODE_PATH at the checkout, which would supply a package that the folder forgot.
      env: { ...process.env, ...emulatorEnv, NODE_PATH: undefined },
    });

  run('npm', 'install', '--omit=dev', '--engine-strict', '--no-audit', '--no-fund');
  // The bundle loads sharp only when a photo comes.
  const exported = run(process.execPath, '--print', `require('sharp'); Object.keys(require('./')).join()`);

  expect(exported.trim().split(',')).toEqual(expect.arrayContaining([...Object.keys(contract), 'sweep']));
});
