import { expect, test } from 'vitest';
import { toIcs } from './calendar';

test("a venue's name stays text in a calendar file, in lines of at most 75 bytes", () => {
  const title = `A, B; C\nEND:VEVENT ${'é🎉'.repeat(30)}`;
  const file = toIcs({ id: 'a', title, location: '', notes: '', url: '', startsAt: 0, endsAt: 0 }, 0);
  const lines = file.split('\r\n');
  expect(lines.filter((line) => line.startsWith('END:VEVENT'))).toHaveLength(1);
  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  expect(file.replaceAll('\r\n ', '')).toContain(`SUMMARY:A\\, B\\; C\\nEND:VEVENT ${'é🎉'.repeat(30)}\r\n`);
});
