import { beforeAll } from 'vitest';
import { emulatorEnv } from '../../dev/run/settings';
import { setClock, START } from './clock';

Object.assign(process.env, emulatorEnv);

beforeAll(() => setClock(START));
