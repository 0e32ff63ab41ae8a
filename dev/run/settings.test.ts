import { expect, test } from 'vitest';
import { portOffset, ports } from './settings';

test('with no offset, the ports are the documented ones', () => {
  const { app, functions, firestore, auth } = ports;
  expect([app, functions, firestore, auth].map((port) => port - portOffset)).toEqual([
    8081, 5001, 8080, 9099,
  ]);
});

test('no two offsets share a port', () => {
  const offsets = Array.from({ length: 16 }, (_, step) => step * 100);
  const all = offsets.flatMap((offset) => Object.values(ports).map((port) => port + offset));
  expect(new Set(all).size).toBe(all.length);
});
