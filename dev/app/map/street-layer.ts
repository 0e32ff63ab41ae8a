import { GridLayer, type Coords, type DoneCallback } from 'leaflet';
import { fonts } from '@/lib/design/tokens';
import { mapColors } from '@/lib/map/look';
import { EXTENT, SOURCE_ZOOM, streetTilesIn, type StreetTile } from './street-tiles';

const TILE_SIZE = 256;
const FIRST_NAMED_ZOOM = 13;

function drawGround(pen: CanvasRenderingContext2D, tile: StreetTile, streetWidth: number): void {
  pen.fillStyle = mapColors.park;
  pen.fill(tile.parks);
  pen.fillStyle = mapColors.water;
  pen.fill(tile.water);
  const roads = [
    [tile.streets, mapColors.road, 1],
    [tile.avenues, mapColors.road, 2.6],
    [tile.highways, mapColors.highway, 3],
  ] as const;
  pen.lineCap = pen.lineJoin = 'round';
  for (const [path, color, weight] of roads) {
    pen.strokeStyle = color;
    pen.lineWidth = streetWidth * weight;
    pen.stroke(path);
  }
}

async function draw(pen: CanvasRenderingContext2D, { x, y, z }: Coords): Promise<void> {
  const side = 2 ** (SOURCE_ZOOM - z);
  // With a margin, for the names that hang over from next door.
  const tiles = await streetTilesIn((x - 0.4) * side, (y - 0.4) * side, side * 1.8);
  const scale = TILE_SIZE / side / EXTENT;
  const cornerOf = (tile: StreetTile): [number, number] => [
    (tile.x / side - x) * TILE_SIZE,
    (tile.y / side - y) * TILE_SIZE,
  ];

  pen.scale(devicePixelRatio, devicePixelRatio);
  for (const tile of tiles) {
    pen.save();
    pen.translate(...cornerOf(tile));
    pen.scale(scale, scale);
    drawGround(pen, tile, (0.7 * 1.65 ** (z - SOURCE_ZOOM)) / scale);
    pen.restore();
  }
  if (tiles.length === 0) {
    // Where we have no streets, a grid still shows that the map moves.
    pen.strokeStyle = mapColors.road;
    pen.strokeRect(0, 0, TILE_SIZE, TILE_SIZE);
  }
  if (z < FIRST_NAMED_ZOOM) return;

  pen.font = `9px ${fonts.semibold}`;
  pen.letterSpacing = '1px';
  pen.textAlign = 'center';
  pen.fillStyle = mapColors.label;
  for (const tile of tiles) {
    const [left, top] = cornerOf(tile);
    for (const place of tile.places)
      pen.fillText(place.name.toUpperCase(), left + place.x * scale, top + place.y * scale);
  }
}

export class StreetLayer extends GridLayer {
  protected override createTile(coords: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE * devicePixelRatio;
    const pen = canvas.getContext('2d');
    if (pen) draw(pen, coords).then(() => done(undefined, canvas), done);
    return canvas;
  }
}
