import fc from 'fast-check';

const deep = Array.from({ length: 200 }).reduce((inner) => ({ inner }), {});

const BAD_VALUES = [
  null,
  true,
  -1,
  0.5,
  1e15,
  '',
  ' ',
  'a/b',
  '..',
  '__proto__',
  'constructor',
  '\u0000',
  '\ud800',
  `a${'𠮷'.repeat(9)}`,
  '2999-12-31',
  'x'.repeat(100_000),
  Array(5000).fill('x'),
  deep,
  ...fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed: 16, numRuns: 4 }),
];

/** The value with each of its parts in turn, and then the whole, replaced by each bad value. */
export function* spoilt(value: unknown, path = ''): Generator<{ input: unknown; what: string }> {
  for (const bad of BAD_VALUES) yield { input: bad, what: `${path} = ${JSON.stringify(bad).slice(0, 30)}` };
  if (typeof value !== 'object' || value === null) return;

  const parts = Array.isArray(value) ? [['0', value[0]] as const] : Object.entries(value);
  for (const [key, part] of parts) {
    for (const { input, what } of spoilt(part, `${path}.${key}`)) {
      yield { input: Array.isArray(value) ? [input] : { ...value, [key]: input }, what };
    }
  }
}
