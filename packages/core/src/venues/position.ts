import * as z from 'zod';
import { venueSchema } from './schema';

const positionSchema = venueSchema.pick({ lat: true, lng: true });
type Position = z.infer<typeof positionSchema>;

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
/** Degrees, with minutes and seconds if any, and a sign or a compass letter. */
const ANGLE = `([-+])?${NUMBER}(?: ?°(?: ?${NUMBER}'(?: ?${NUMBER}")?)?)?(?: ?([NSEW]))?`;
const PAIR = new RegExp(`^${ANGLE}(?: ?[,;] ?| )${ANGLE}$`);
const IN_A_MAP_LINK = /[@=](-?\d+\.\d+,-?\d+\.\d+)/;

function angleOf([sign, degrees, minutes, seconds, compass]: (string | undefined)[]): number {
  const valueOf = (part = '0'): number => Number(part.replace(',', '.'));
  const size = valueOf(degrees) + valueOf(minutes) / 60 + valueOf(seconds) / 3600;
  return Number((sign === '-' || compass === 'S' || compass === 'W' ? -size : size).toFixed(6));
}

function readPosition(typed: string): Position | null {
  const text = (IN_A_MAP_LINK.exec(typed)?.[1] ?? typed)
    .replace(/[″”]/g, '"')
    .replace(/[′’]/g, "'")
    .replace(/[−–]/g, '-')
    .normalize('NFKC')
    .replace(/[()\p{Cf}]/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
  const match = PAIR.exec(text);
  // "41,89" is one number with a decimal comma far more often than two whole degrees.
  if (!match || /^[-+]?\d+,\d+$/.test(text)) return null;
  const [first, second] = [angleOf(match.slice(1, 6)), angleOf(match.slice(6))];
  return match[5] === 'E' || match[5] === 'W' ? { lat: second, lng: first } : { lat: first, lng: second };
}

/** Coordinates as map apps show them, or a map link that holds them. */
export const typedPositionSchema = z
  .string()
  .transform((typed, context) => {
    const position = readPosition(typed);
    if (!position) context.addIssue('Enter a latitude and a longitude, like 41.8925, -87.634.');
    return position ?? z.NEVER;
  })
  .pipe(positionSchema);

export function formatPosition({ lat, lng }: Position): string {
  return [lat, lng].map((degrees) => Number(degrees.toFixed(6))).join(', ');
}
