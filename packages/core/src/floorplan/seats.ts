import type { Table } from './schema';

export interface Point {
  x: number;
  y: number;
}

const SEAT_OFFSET = 5.5;
const ROOMY_PITCH = 13;
const TIGHT_PITCH = 8;
const CORNER = 7;

function along(length: number, count: number): number[] {
  const pitch = Math.min(ROOMY_PITCH, (length - 2 * CORNER) / count);
  return Array.from({ length: count }, (_, seat) => length / 2 + (seat - (count - 1) / 2) * pitch);
}

function roundSeats(w: number, h: number, capacity: number): Point[] {
  // Four seats sit on the diagonals, clear of the neighbours in a row.
  const start = capacity % 4 === 0 ? Math.PI / capacity : 0;
  return Array.from({ length: capacity }, (_, seat) => {
    const angle = start + (2 * Math.PI * seat) / capacity;
    return {
      x: w / 2 + (w / 2 + SEAT_OFFSET) * Math.cos(angle),
      y: h / 2 + (h / 2 + SEAT_OFFSET) * Math.sin(angle),
    };
  });
}

/** The long sides fill first; the ends are used only when those are full. */
function wideSeats(w: number, h: number, capacity: number): Point[] {
  const roomOnSides = 2 * Math.floor((w - 2 * CORNER) / TIGHT_PITCH);
  const perEnd = capacity > roomOnSides ? Math.floor((capacity * h) / (2 * (w + h))) : 0;
  const onSides = capacity - 2 * perEnd;
  return [
    ...along(w, Math.ceil(onSides / 2)).map((x) => ({ x, y: -SEAT_OFFSET })),
    ...along(w, Math.floor(onSides / 2)).map((x) => ({ x, y: h + SEAT_OFFSET })),
    ...along(h, perEnd).flatMap((y) => [-SEAT_OFFSET, w + SEAT_OFFSET].map((x) => ({ x, y }))),
  ];
}

/** Where each seat is drawn, in points from the table's top left corner. */
export function seatsOf(shape: Table['shape'], w: number, h: number, capacity: number): Point[] {
  if (shape === 'round') return roundSeats(w, h, capacity);
  return w >= h ? wideSeats(w, h, capacity) : wideSeats(h, w, capacity).map(({ x, y }) => ({ x: y, y: x }));
}
