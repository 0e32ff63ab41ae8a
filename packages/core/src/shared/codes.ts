export const CODE_LENGTH = 8;

// No 0, O, 1 or I, which are mistaken for each other at a dark door.
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** A door code. `randomInt(n)` gives a whole number from 0 to n - 1, as `node:crypto`'s does. */
export function makeCode(randomInt: (below: number) => number): string {
  return Array.from({ length: CODE_LENGTH }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');
}

/** A typed or scanned code in its stored form: capitals, with no spaces, dashes or invisible marks. */
export function cleanCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '');
}

/** Whether cleaned text has the form of a code. */
export function isCode(text: string): boolean {
  return text.length === CODE_LENGTH && [...text].every((letter) => ALPHABET.includes(letter));
}

/** "K7M4-XQ9P" */
export function showCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}
