import { fold } from '../shared/text';
import { isTable, type Piece, type TablePiece } from './draft';
import { boundsOf, overlaps, type Box } from './geometry';
import { GRID_CELLS, MAX_LANDMARKS, MAX_TABLE_NAME, MAX_TABLES, type Landmark, type Table } from './schema';

export type Tool = Table['shape'] | Landmark['kind'];

type Size = Pick<Box, 'w' | 'h'>;

const SIZES: Record<Tool, Size> = {
  rect: { w: 4, h: 3 },
  round: { w: 3, h: 3 },
  dj: { w: 6, h: 3 },
  'dance-floor': { w: 8, h: 8 },
  bar: { w: 10, h: 2 },
  entrance: { w: 6, h: 2 },
};

/** Cells left free round a new piece, for its seats. */
const AISLE = 2;
/** A room no wider than this can be read on a phone without zooming. */
const ROW_CELLS = 24;

/** The first clear place from `start` on, in reading order. */
function clearSpot({ w, h }: Size, start: Pick<Box, 'x' | 'y'>, pieces: Piece[]): Box {
  const room = boundsOf(pieces);
  const right = Math.max(ROW_CELLS, room.x + room.w, room.x + w);
  for (let y = start.y; y <= GRID_CELLS; y += 1) {
    const row = pieces.filter((piece) => piece.y < y + h + AISLE && y - AISLE < piece.y + piece.h);
    for (let x = y === start.y ? start.x : room.x; x + w <= right && x <= GRID_CELLS; x += 1) {
      const wanted = { x: x - AISLE, y: y - AISLE, w: w + 2 * AISLE, h: h + 2 * AISLE };
      if (!row.some((piece) => overlaps(wanted, piece))) return { x, y, w, h };
    }
  }
  return { x: start.x, y: start.y, w, h };
}

/** "D1" leads to the first of "D2", "D3" and so on that is not taken. */
export function nextName(after: string, pieces: Piece[]): string {
  const taken = new Set(pieces.filter(isTable).map((table) => fold(table.name)));
  const digits = /\d{1,4}$/.exec(after)?.[0];
  const stem = digits ? after.slice(0, -digits.length) : `${after} `;
  for (let count = Number(digits ?? 1) + 1; ; count += 1) {
    const suffix = String(count).padStart(digits?.length ?? 0, '0');
    const name = stem.slice(0, MAX_TABLE_NAME - suffix.length) + suffix;
    if (!taken.has(fold(name))) return name;
  }
}

/** A new table carries on from `like`: the next name, and the same zone, seats and prices. */
export function newPiece(tool: Tool, key: string, pieces: Piece[], like: TablePiece | undefined): Piece {
  const corner = { x: AISLE, y: AISLE };
  if (tool !== 'rect' && tool !== 'round')
    return { kind: tool, key, ...clearSpot(SIZES[tool], corner, pieces) };
  return {
    kind: 'table',
    key,
    name: nextName(like?.name ?? 'T0', pieces),
    zone: like?.zone ?? 'Main room',
    shape: tool,
    capacity: like?.capacity ?? 6,
    minSpendCents: like?.minSpendCents ?? 0,
    depositCents: like?.depositCents ?? 0,
    active: true,
    ...clearSpot(like?.shape === tool ? like : SIZES[tool], like ?? corner, pieces),
  };
}

export function duplicateOf(piece: Piece, key: string, pieces: Piece[]): Piece {
  const copy = { ...piece, key, ...clearSpot(piece, piece, pieces) };
  return isTable(copy)
    ? { ...copy, name: nextName(copy.name, pieces), copyOf: copy.copyOf ?? piece.key }
    : copy;
}

export function hasRoomFor(kind: 'table' | 'landmark', pieces: Piece[]): boolean {
  const tableCount = pieces.filter(isTable).length;
  return kind === 'table' ? tableCount < MAX_TABLES : pieces.length - tableCount < MAX_LANDMARKS;
}

function snap(cells: number, least: number): number {
  return Math.min(GRID_CELLS, Math.max(least, Math.round(cells)));
}

export function moved({ x, y, w, h }: Box, across: number, down: number): Box {
  return { x: snap(x + across, 0), y: snap(y + down, 0), w, h };
}

/** A round table stays a circle. */
export function resized(piece: Piece, across: number, down: number): Box {
  const { x, y, w, h } = piece;
  if (!isTable(piece) || piece.shape === 'rect')
    return { x, y, w: snap(w + across, 1), h: snap(h + down, 1) };
  const side = snap(w + (Math.abs(across) > Math.abs(down) ? across : down), 1);
  return { x, y, w: side, h: side };
}

export const NUDGES = [
  { way: 'left', across: -1, down: 0 },
  { way: 'up', across: 0, down: -1 },
  { way: 'down', across: 0, down: 1 },
  { way: 'right', across: 1, down: 0 },
] as const;
