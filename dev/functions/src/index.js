import './environment';
import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '../../../functions/src/createFunctions';
import { createDevCalls } from './devCalls';
import { standIns } from './services';
initializeApp();
module.exports = { ...createFunctions(standIns), ...createDevCalls(standIns) };
