import type { Box } from '@banquette/core/floorplan/geometry';
import type { Point } from '@banquette/core/floorplan/seats';

/** A point of the room appears at `point * scale + (x, y)`. */
export interface Camera extends Point {
  scale: number;
}

/** The room, and the window through which it is seen. */
export interface Stage {
  room: Box;
  width: number;
  height: number;
}

/** From this scale a usual table is 44 points across, and its price can be read. */
export const READABLE_SCALE = 0.87;
const LARGEST_FIT = 1.5;
const LARGEST_SCALE = 2.2;
/** How far a zoomed room can be pulled from the edge, to get a table out from under the zoom button. */
const OVERHANG = 56;

export function fitScale({ room, width, height }: Stage): number {
  'worklet';
  return Math.min(LARGEST_FIT, width / room.w, height / room.h);
}

function keepOnAxis(offset: number, start: number, length: number, window: number): number {
  'worklet';
  const centred = (window - length) / 2 - start;
  const excess = Math.max(0, length - window);
  const slack = excess / 2 + Math.min(excess, OVERHANG);
  return Math.min(centred + slack, Math.max(centred - slack, offset));
}

/** The nearest camera that still shows the room. */
export function keepInRoom({ x, y, scale }: Camera, { room, width, height }: Stage): Camera {
  'worklet';
  return {
    scale,
    x: keepOnAxis(x, room.x * scale, room.w * scale, width),
    y: keepOnAxis(y, room.y * scale, room.h * scale, height),
  };
}

/** Zooms so that what is under `focus` stays there. */
export function zoomAbout(camera: Camera, focus: Point, factor: number, stage: Stage): Camera {
  'worklet';
  const scale = Math.min(LARGEST_SCALE, Math.max(fitScale(stage), camera.scale * factor));
  const change = scale / camera.scale;
  const x = focus.x - (focus.x - camera.x) * change;
  const y = focus.y - (focus.y - camera.y) * change;
  return keepInRoom({ x, y, scale }, stage);
}

/** Fills the window with a part of the room. */
export function framing(part: Box, stage: Stage): Camera {
  const scale = Math.max(fitScale(stage), fitScale({ ...stage, room: part }));
  const x = stage.width / 2 - (part.x + part.w / 2) * scale;
  const y = stage.height / 2 - (part.y + part.h / 2) * scale;
  return keepInRoom({ x, y, scale }, stage);
}

/** Moves as little as it takes to bring a part of the room into the window. */
export function revealing(camera: Camera, part: Box, stage: Stage): Camera {
  const { scale } = camera;
  const x = Math.max(-part.x * scale, Math.min(camera.x, stage.width - (part.x + part.w) * scale));
  const y = Math.max(-part.y * scale, Math.min(camera.y, stage.height - (part.y + part.h) * scale));
  return keepInRoom({ x, y, scale }, stage);
}
