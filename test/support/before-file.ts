import { beforeAll, beforeEach } from 'vitest';
import { emulatorEnv } from '../../dev/run/settings';
import { setClock, START } from './clock';
import { limitWorkers } from './workers';

Object.assign(process.env, emulatorEnv);

beforeAll(() => setClock(START));
beforeEach(limitWorkers);
