export { callDev } from '../../dev/run/functions';
export * from './admin';
export * from './bookings';
export * from './client';
export * from './clock';
export * from './people';
export * from './venues';
