import { isUnseated, overlapping, repeatedNames, tableTitle } from './plan';
import { LANDMARK_NAMES, tableInputSchema, type Landmark, type Table, type TableInput } from './schema';

/** A stored table's `key` is its id. */
export interface TablePiece extends Omit<Table, 'id' | 'venueId' | 'weekdayPrices' | 'datePrices'> {
  kind: 'table';
  key: string;
  copyOf?: string;
}

/** Anything on the floor while it is being edited. */
export type Piece = TablePiece | (Landmark & { key: string });

const EDITED = [
  'name',
  'zone',
  'shape',
  'capacity',
  'minSpendCents',
  'depositCents',
  'active',
  'x',
  'y',
  'w',
  'h',
] as const;

export function isTable(piece: Piece): piece is TablePiece {
  return piece.kind === 'table';
}

export function titleOf(piece: Piece): string {
  return isTable(piece) ? tableTitle(piece.name) : LANDMARK_NAMES[piece.kind];
}

export function piecesOf(tables: Table[], landmarks: Landmark[]): Piece[] {
  return [
    ...landmarks.map((landmark, index) => ({ ...landmark, key: `landmark-${index}` })),
    ...tables.map(({ id, venueId: _venue, weekdayPrices: _weekdays, datePrices: _dates, ...table }) => ({
      ...table,
      kind: 'table' as const,
      key: id,
    })),
  ];
}

function landmarksOf(pieces: Piece[]): Landmark[] {
  return pieces.flatMap(({ kind, x, y, w, h }) => (kind === 'table' ? [] : [{ kind, x, y, w, h }]));
}

/** What `saveFloorplan` takes. `saved` tells which tables the server already has. */
export function planOf(pieces: Piece[], saved: Piece[]): { tables: TableInput[]; landmarks: Landmark[] } {
  const ids = new Set(saved.map((piece) => piece.key));
  return {
    tables: pieces
      .filter(isTable)
      .map(({ kind: _kind, key, copyOf, ...table }) =>
        ids.has(key) ? { ...table, id: key } : { ...table, copyOf },
      ),
    landmarks: landmarksOf(pieces),
  };
}

function tablesByKey(pieces: Piece[]): Map<string, TablePiece> {
  return new Map(pieces.filter(isTable).map((table) => [table.key, table]));
}

function editsTo(before: TablePiece | undefined, after: TablePiece): Partial<TablePiece> {
  return Object.fromEntries(
    EDITED.filter((field) => before?.[field] !== after[field]).map((field) => [field, after[field]]),
  );
}

function isEdited(before: TablePiece | undefined, after: TablePiece): boolean {
  return Object.keys(editsTo(before, after)).length > 0;
}

function hasSameLandmarks(a: Piece[], b: Piece[]): boolean {
  return JSON.stringify(landmarksOf(a)) === JSON.stringify(landmarksOf(b));
}

export function isSamePlan(a: Piece[], b: Piece[]): boolean {
  const before = tablesByKey(a);
  return (
    a.length === b.length &&
    hasSameLandmarks(a, b) &&
    !b.filter(isTable).some((table) => isEdited(before.get(table.key), table))
  );
}

/** Replays one editor's changes, field by field, on the plan that another saved meanwhile. */
export function mergePlans(base: Piece[], mine: Piece[], theirs: Piece[]): Piece[] {
  const [before, myTables, theirTables] = [tablesByKey(base), tablesByKey(mine), tablesByKey(theirs)];
  const shared = [...theirTables.values()].flatMap((table) => {
    const myTable = myTables.get(table.key);
    if (myTable) return [{ ...table, ...editsTo(before.get(table.key), myTable) }];
    return before.has(table.key) ? [] : [table];
  });
  const mineAlone = [...myTables.values()].filter(
    (table) => !theirTables.has(table.key) && isEdited(before.get(table.key), table),
  );
  const landmarks = (hasSameLandmarks(base, mine) ? theirs : mine).filter((piece) => !isTable(piece));
  return [...landmarks, ...shared, ...mineAlone];
}

export interface Flaw {
  /** Short enough to be written on a table. */
  word: string;
  sentence: string;
}

/** What stands in the way of saving, by the key of the piece at fault. */
export function flawsOf(pieces: Piece[]): Map<string, Flaw> {
  const flaws = new Map<string, Flaw>();
  const tables = pieces.filter(isTable);
  for (const piece of overlapping(pieces)) {
    flaws.set(piece.key, { word: 'Overlap', sentence: `${titleOf(piece)} overlaps something.` });
  }
  for (const { key, name } of repeatedNames(tables)) {
    flaws.set(key, { word: 'Same name', sentence: `More than one table is named ${name}.` });
  }
  for (const table of tables) {
    const issue = tableInputSchema.safeParse(table).error?.issues[0];
    if (issue)
      flaws.set(table.key, { word: 'Check', sentence: `${titleOf(table).trim()}: ${issue.message}` });
  }
  return flaws;
}

/** The stored tables that a draft removes, shrinks or takes off sale, to which no booking should be moved. */
export function unfitKeys(saved: Piece[], pieces: Piece[]): string[] {
  const after = tablesByKey(pieces);
  return saved
    .filter(isTable)
    .filter(({ key, capacity }) => isUnseated({ partySize: capacity }, after.get(key)))
    .map(({ key }) => key);
}
