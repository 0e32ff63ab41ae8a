import { getFirestore } from 'firebase-admin/firestore';
export function collection(path) {
  return getFirestore().collection(path);
}
// The collections that several features share. One that a single feature uses is declared in its folder.
export const users = () => collection('users');
export const accountOf = (userId) => collection(`users/${userId}/private`).doc('account');
export const roles = () => collection('roles');
export const venues = () => collection('venues');
export const tables = (venueId) => collection(`venues/${venueId}/tables`);
export const slots = (venueId) => collection(`venues/${venueId}/slots`);
export const menuItems = (venueId) => collection(`venues/${venueId}/menuItems`);
export const auditLog = (venueId) => collection(`venues/${venueId}/audit`);
export const events = () => collection('events');
export const reservations = () => collection('reservations');
export const guests = (reservationId) => collection(`reservations/${reservationId}/guests`);
export const passes = () => collection('passes');
export const tickets = () => collection('tickets');
export const payments = () => collection('payments');
