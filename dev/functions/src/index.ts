import './environment';
import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '../../../functions/src/createFunctions';
import { createDevCalls } from './devCalls';
import { createGateway } from './gateway';
import { standIns } from './services';

initializeApp();

const functions = { ...createFunctions(standIns), ...createDevCalls(standIns) };

module.exports = { ...functions, gateway: createGateway(functions) };
