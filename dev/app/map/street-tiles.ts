import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { Asset } from 'expo-asset';
import Pbf from 'pbf';

export const SOURCE_ZOOM = 13;
/** A tile's side, in its own units. */
export const EXTENT = 4096;

export interface StreetTile {
  x: number;
  y: number;
  parks: Path2D;
  water: Path2D;
  streets: Path2D;
  avenues: Path2D;
  highways: Path2D;
  places: { name: string; x: number; y: number }[];
}

// Real OpenStreetMap tiles of central Chicago, which need no key and no network.
const files = require.context(
  '../../../node_modules/@mapbox/mvt-fixtures/real-world/chicago',
  false,
  /\.mvt$/,
);
const loaded = new Map<string, Promise<StreetTile>>();

function featuresOf(tile: VectorTile, name: string, classes?: string[]): VectorTileFeature[] {
  const layer = tile.layers[name];
  const all = layer ? Array.from({ length: layer.length }, (_, index) => layer.feature(index)) : [];
  return all.filter(({ properties }) => classes?.includes(String(properties.class)) ?? true);
}

function pathOf(features: VectorTileFeature[]): Path2D {
  const path = new Path2D();
  for (const line of features.flatMap((feature) => feature.loadGeometry())) {
    line.forEach(({ x, y }, index) => (index === 0 ? path.moveTo(x, y) : path.lineTo(x, y)));
  }
  return path;
}

async function read(file: string, x: number, y: number): Promise<StreetTile> {
  const response = await fetch(Asset.fromModule(files(file)).uri);
  const tile = new VectorTile(new Pbf(await response.arrayBuffer()));
  return {
    x,
    y,
    parks: pathOf(featuresOf(tile, 'landuse', ['park', 'wood', 'cemetery'])),
    water: pathOf(featuresOf(tile, 'water')),
    streets: pathOf(featuresOf(tile, 'road', ['street', 'street_limited', 'link', 'motorway_link'])),
    avenues: pathOf(featuresOf(tile, 'road', ['primary', 'secondary', 'tertiary'])),
    highways: pathOf(featuresOf(tile, 'road', ['motorway', 'trunk'])),
    places: featuresOf(tile, 'place_label')
      .filter(({ properties }) => properties.type === 'neighbourhood')
      .flatMap((place) =>
        place
          .loadGeometry()
          .flat()
          .map((at) => ({ name: String(place.properties.name), x: at.x, y: at.y })),
      )
      // A tile also carries its neighbours' names.
      .filter((place) => Math.min(place.x, place.y) >= 0 && Math.max(place.x, place.y) < EXTENT),
  };
}

/** The tiles that we have within a square, whose sides are given in tiles of the source zoom. */
export function streetTilesIn(left: number, top: number, side: number): Promise<StreetTile[]> {
  return Promise.all(
    files.keys().flatMap((file) => {
      const [, x = 0, y = 0] = (file.match(/\d+/g) ?? []).map(Number);
      if (x + 1 <= left || x >= left + side || y + 1 <= top || y >= top + side) return [];
      const tile = loaded.get(file) ?? read(file, x, y);
      loaded.set(file, tile);
      tile.catch(() => loaded.delete(file));
      return [tile];
    }),
  );
}
