import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPosition, typedPositionSchema } from './position';

test.each([
  '41.8925, -87.634',
  ' 41.8925 -87.634 ',
  '41.8925,-87.634',
  '(41.8925; −87.634)',
  '41,8925, -87,634',
  '41,8925 -87,634',
  '41.8925° N, 87.634° W',
  '87.634w 41.8925n',
  `41°53'33.0"N 87°38'02.4"W`,
  '41°53′33″N 87°38′2.4″W',
  'https://maps.example.com/place/Club/@41.8925,-87.634,17z',
])('reads the position in %s', (typed) => {
  expect(typedPositionSchema.parse(typed)).toEqual({ lat: 41.8925, lng: -87.634 });
});

test.each([
  ['', 'Enter a latitude and a longitude'],
  ['41.8925', 'Enter a latitude and a longitude'],
  ['41,89', 'Enter a latitude and a longitude'],
  ['12 Lantern Street', 'Enter a latitude and a longitude'],
  ['139.69, 35.68', 'A latitude is between -90 and 90.'],
  ['41.9, -187.6', 'A longitude is between -180 and 180.'],
])('refuses "%s" and says why', (typed, message) => {
  expect(typedPositionSchema.safeParse(typed).error?.issues[0]?.message).toContain(message);
});

test('a pin reads back as the same place', () => {
  const degrees = (max: number) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lng) => {
      const read = typedPositionSchema.parse(formatPosition({ lat, lng }));
      expect(read).toEqual({ lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5) });
    }),
    { seed: 3 },
  );
});
