import type { Landmark, Table } from '@banquette/core/floorplan/schema';

export type PlannedTable = Omit<Table, 'id' | 'venueId'>;
export interface Plan {
  tables: PlannedTable[];
  landmarks: Landmark[];
}

type Furniture = Pick<Table, 'shape' | 'w' | 'h' | 'capacity'>;
type Spot = [x: number, y: number];

const DEPOSIT_SHARE = 0.2;

const booth = (capacity: number, w = 4): Furniture => ({ shape: 'rect', w, h: 3, capacity });
const round = (capacity: number, side = 3): Furniture => ({ shape: 'round', w: side, h: side, capacity });
const grid = (xs: number[], ys: number[]): Spot[] => ys.flatMap((y) => xs.map((x): Spot => [x, y]));
const mark = (kind: Landmark['kind'], x: number, y: number, w: number, h: number): Landmark => ({
  kind,
  x,
  y,
  w,
  h,
});

function zone(
  name: string,
  letter: string,
  furniture: Furniture,
  dollars: number,
  spots: Spot[],
): PlannedTable[] {
  return spots.map(([x, y], index) => ({
    ...furniture,
    x,
    y,
    name: `${letter}${index + 1}`,
    zone: name,
    minSpendCents: dollars * 100,
    depositCents: dollars * 100 * DEPOSIT_SHARE,
    weekdayPrices: {},
    datePrices: {},
    active: true,
  }));
}

export const floorplans = {
  'ember-room': {
    tables: [
      ...zone('Main room', 'S', booth(10), 2000, grid([0, 16], [1])),
      ...zone('Main room', 'D', booth(8), 1200, [...grid([0], [6, 11]), ...grid([16], [6, 11])]),
      ...zone('Lounge', 'L', round(6), 750, grid([0, 6, 11, 17], [18])),
    ],
    landmarks: [mark('dj', 7, 0, 6, 3), mark('dance-floor', 6, 4, 8, 10), mark('bar', 4, 23, 12, 2)],
  },
  'low-tide': {
    tables: [
      ...zone('Main deck', 'S', booth(10), 1800, grid([0, 5, 17, 22], [1])),
      ...zone('Main deck', 'D', booth(8), 1100, grid([0, 22], [6, 11])),
      ...zone('Mezzanine', 'M', booth(8, 5), 700, grid([0, 7, 14, 21], [18])),
      ...zone('Dockside', 'K', round(4), 350, grid([1, 8, 15, 22], [25])),
    ],
    landmarks: [mark('dj', 10, 0, 6, 3), mark('dance-floor', 6, 6, 14, 8), mark('bar', 7, 30, 12, 2)],
  },
  'violet-hall': {
    tables: [
      ...zone('Ballroom', 'B', booth(10), 1500, grid([0, 26], [1, 6, 11, 16])),
      ...zone('Ballroom', 'R', round(6), 900, grid([6, 21], [4, 9, 14])),
      ...zone('Balcony', 'Y', booth(8), 800, grid([1, 7, 13, 19, 25], [23])),
      ...zone('Foyer', 'F', round(8, 4), 600, grid([1, 7, 13, 19, 25], [30])),
    ],
    landmarks: [mark('dj', 12, 0, 6, 3), mark('dance-floor', 11, 5, 8, 13), mark('bar', 9, 36, 12, 2)],
  },
  gilt: {
    tables: [
      ...zone('Bar side', 'B', round(4), 300, grid([0, 6, 11, 17], [6])),
      ...zone('Alcoves', 'A', booth(8, 5), 650, grid([0, 15], [13, 18, 23])),
    ],
    landmarks: [mark('bar', 4, 0, 12, 2), mark('dj', 7, 18, 6, 3), mark('entrance', 7, 28, 6, 2)],
  },
  afterglow: {
    tables: [
      ...zone('Cabanas', 'C', booth(12, 6), 2500, grid([0, 7, 14, 21], [1])),
      ...zone('Terrace', 'T', round(4), 400, grid([0, 6, 18, 24], [8, 13, 18])),
      ...zone('Fire pits', 'F', round(8, 4), 1000, grid([2, 21], [25])),
    ],
    landmarks: [mark('bar', 12, 8, 3, 13), mark('dj', 10, 25, 7, 3), mark('entrance', 10, 31, 7, 2)],
  },
  'kiln-nine': {
    tables: [
      ...zone('Stage', 'S', booth(12), 3000, grid([0, 5, 21, 26], [1])),
      ...zone('The pit', 'P', booth(8), 1400, grid([0, 5, 21, 26], [8, 13, 18])),
      ...zone('Gantry', 'G', booth(8), 720, grid([0, 5, 10, 16, 21, 26], [25, 30])),
      ...zone('Yard', 'Y', round(4), 300, grid([1, 6, 11, 16, 21, 26], [37, 42])),
    ],
    landmarks: [mark('dj', 12, 0, 6, 3), mark('dance-floor', 11, 8, 8, 13), mark('bar', 9, 47, 12, 2)],
  },
  'casa-brasa': {
    tables: [
      ...zone('La pista', 'P', round(6), 550, [
        ...grid([1, 21], [2]),
        ...grid([0, 22], [7]),
        ...grid([1, 21], [12]),
        ...grid([5, 11, 17], [16]),
      ]),
      ...zone('Patio', 'T', booth(8), 480, grid([0, 7, 14, 21], [23])),
    ],
    landmarks: [mark('dj', 9, 0, 7, 3), mark('dance-floor', 6, 5, 13, 9), mark('bar', 6, 28, 13, 2)],
  },
  'cafe-eden': {
    tables: [
      ...zone('Stage front', 'F', round(4), 200, [...grid([0, 6, 12, 18], [7]), ...grid([3, 9, 15], [12])]),
      ...zone('Banquettes', 'B', booth(8, 5), 450, [...grid([0, 8, 16], [19]), ...grid([0, 16], [24])]),
    ],
    landmarks: [mark('dj', 7, 0, 7, 3), mark('bar', 7, 25, 7, 2), mark('entrance', 7, 29, 7, 2)],
  },
  'neon-orchard': {
    tables: [
      ...zone('West', 'W', booth(8), 850, grid([0], [1, 6, 11, 16, 21])),
      ...zone('East', 'E', booth(8), 850, grid([25], [1, 6, 11, 16, 21])),
      ...zone('The grove', 'G', round(5), 450, grid([8, 13, 18], [16, 21])),
      ...zone('Loft', 'L', booth(12, 5), 1300, grid([0, 8, 16, 24], [28])),
    ],
    landmarks: [mark('dj', 11, 0, 7, 3), mark('dance-floor', 8, 4, 13, 8), mark('bar', 8, 33, 13, 2)],
  },
  fernhouse: {
    tables: [
      ...zone('Glasshouse', 'G', round(4), 280, grid([6, 12, 18], [1, 6, 11])),
      ...zone('Palm court', 'P', booth(10), 900, grid([0, 17], [18, 23, 28])),
    ],
    landmarks: [mark('bar', 0, 1, 2, 13), mark('dance-floor', 6, 18, 9, 9), mark('dj', 7, 28, 7, 3)],
  },
  'rose-noir': {
    tables: [
      ...zone('Front row', 'V', booth(14, 6), 4000, grid([0, 20], [1])),
      ...zone('The floor', 'F', booth(8), 1600, [
        ...grid([0, 22], [8, 13]),
        ...grid([0, 6, 11, 16, 22], [18]),
      ]),
      ...zone('Gallery', 'G', booth(6), 950, grid([1, 6, 11, 16, 21], [25])),
      ...zone('Champagne bar', 'C', round(4), 500, grid([0, 5, 18, 23], [32])),
    ],
    landmarks: [mark('dj', 10, 0, 6, 3), mark('dance-floor', 6, 8, 14, 8), mark('bar', 10, 32, 6, 3)],
  },
  substation: {
    tables: [
      ...zone('Front room', 'F', round(4), 180, grid([6, 11, 16], [6, 11])),
      ...zone('Back room', 'B', booth(8), 500, [...grid([0], [18, 23, 28]), ...grid([16], [28])]),
    ],
    landmarks: [
      mark('entrance', 7, 0, 6, 2),
      mark('bar', 0, 4, 2, 10),
      mark('dance-floor', 6, 18, 14, 8),
      mark('dj', 7, 28, 6, 3),
    ],
  },
  'paper-lantern': {
    tables: [
      ...zone('Tea room', 'T', round(4), 250, grid([0, 6, 12, 18], [1, 6])),
      ...zone('Screens', 'S', booth(8, 5), 600, grid([0, 16], [13, 18])),
    ],
    landmarks: [mark('dance-floor', 7, 13, 7, 8), mark('bar', 4, 23, 13, 2)],
  },
} satisfies Record<string, Plan>;
