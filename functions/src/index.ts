import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from './createFunctions';

initializeApp();

// Vendors' adapters are handed in here: see docs/deploying.md.
module.exports = createFunctions({ clock: Date, mail: null, sms: null, payments: null });
