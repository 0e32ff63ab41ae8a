import { boundsOf, grow, overlaps, scaleBox, type Box } from './geometry';

type Zoned = Box & { zone: string };

/** `headroom` is the space above the panel's tables, where its name goes. */
export type ZonePanel = Zoned & { headroom: number };

/** A room in points, before any zoom. */
export interface RoomLayout {
  panels: ZonePanel[];
  bounds: Box;
}

const TABLE_POINTS = 51;
const USUAL_TABLE_CELLS = 3;
const PADDING = { top: 36, side: 14, bottom: 16 };
const PANEL_GAP = 6;
const ALIGN_WITHIN = 40;
const ROOM_MARGIN = 9;

/** Points per grid cell, so that a room's usual table is the same size however fine its grid is. */
export function cellSizeOf(tables: Box[]): number {
  const sides = tables.map(({ w, h }) => Math.min(w, h)).sort((a, b) => a - b);
  return TABLE_POINTS / (sides[Math.floor((sides.length - 1) / 2)] ?? USUAL_TABLE_CELLS);
}

/** One block for each zone, or several where a single one would cover another zone's tables. */
function blocksOf(tables: Zoned[]): Zoned[] {
  const blocks: Zoned[] = [];
  for (const zone of new Set(tables.map((table) => table.zone))) {
    const own = tables.filter((table) => table.zone === zone);
    const foreign = [...tables, ...blocks].filter((other) => other.zone !== zone);
    const isClear = (box: Box): boolean => !foreign.some((other) => overlaps(box, other));
    const parts: Box[] = [];
    for (const table of own) {
      const host = parts.find((part) => isClear(boundsOf([part, table])));
      if (host) Object.assign(host, boundsOf([host, table]));
      else parts.push(boundsOf([table]));
    }
    blocks.push(...parts.map((part) => ({ ...part, zone })));
  }
  return blocks;
}

/** Pads a block. Close neighbours share the space between them in proportion. */
function panelOf(block: Zoned, blocks: Zoned[]): ZonePanel {
  const near = blocks.filter((other) => other !== block);
  const inColumn = near.filter((other) => overlaps({ ...grow(other, PADDING.side), y: block.y }, block));
  const inRow = near.filter((other) => overlaps({ ...grow(other, PADDING.top), x: block.x }, block));
  const share = (own: number, theirs: number, gaps: number[]): number => {
    const gap = Math.min(...gaps.filter((each) => each > -1));
    return own * Math.max(0, Math.min(1, (gap - PANEL_GAP) / (own + theirs)));
  };

  const gapsAbove = inColumn.map((other) => block.y - other.y - other.h);
  const gapsBelow = inColumn.map((other) => other.y - block.y - block.h);
  const gapsLeft = inRow.map((other) => block.x - other.x - other.w);
  const gapsRight = inRow.map((other) => other.x - block.x - block.w);
  const top = share(PADDING.top, PADDING.bottom, gapsAbove);
  const bottom = share(PADDING.bottom, PADDING.top, gapsBelow);
  const left = share(PADDING.side, PADDING.side, gapsLeft);
  const right = share(PADDING.side, PADDING.side, gapsRight);
  return {
    zone: block.zone,
    x: block.x - left,
    y: block.y - top,
    w: block.w + left + right,
    h: block.h + top + bottom,
    headroom: top,
  };
}

/** Stretches panels, where nothing is in the way, over the landmarks they touch and to the room's walls. */
function tidy(panels: ZonePanel[], landmarks: Box[]): void {
  const stretch = (panel: ZonePanel, over: Box): void => {
    const next = boundsOf([panel, over]);
    if (panels.some((other) => other !== panel && overlaps(next, other))) return;
    Object.assign(panel, next, { headroom: panel.headroom + panel.y - next.y });
  };
  for (const panel of panels) {
    for (const landmark of landmarks) if (overlaps(panel, landmark)) stretch(panel, grow(landmark, 10));
  }
  const room = boundsOf(panels);
  for (const panel of panels) {
    for (const wall of [room.x, room.x + room.w]) {
      const distance = Math.max(panel.x - wall, wall - panel.x - panel.w);
      if (distance <= ALIGN_WITHIN) stretch(panel, { ...panel, x: wall, w: 0 });
    }
  }
}

export function layOutRoom(tables: Zoned[], landmarks: Box[], cellSize: number): RoomLayout {
  const placed = tables
    .map((table) => ({ ...scaleBox(table, cellSize), zone: table.zone }))
    .sort((a, b) => a.y - b.y || a.x - b.x);
  const marks = landmarks.map((landmark) => scaleBox(landmark, cellSize));
  const blocks = blocksOf(placed);
  const panels = blocks.map((block) => panelOf(block, blocks));
  tidy(panels, marks);
  return { panels, bounds: grow(boundsOf([...panels, ...marks]), ROOM_MARGIN) };
}
