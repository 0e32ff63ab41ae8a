/** From the middle of the light to the edge of the room, and the colour of the lamps. */
export interface Palette {
  hot: string;
  mid: string;
  deep: string;
  lamp: string;
}

export const palettes = {
  ember: { hot: '#FF8A3C', mid: '#B3202F', deep: '#4A0424', lamp: '#FFD2B8' },
  tide: { hot: '#4FD4F0', mid: '#2347C4', deep: '#150B57', lamp: '#C9ECFF' },
  violet: { hot: '#F08CFF', mid: '#7A22C9', deep: '#24074D', lamp: '#F3D4FF' },
  gold: { hot: '#FFD166', mid: '#B5651A', deep: '#341403', lamp: '#FFF0C7' },
  jade: { hot: '#B6F57A', mid: '#0E8F68', deep: '#02282B', lamp: '#E2FFE0' },
  dusk: { hot: '#FFB067', mid: '#C23F7A', deep: '#1F1450', lamp: '#FFE6C9' },
  rose: { hot: '#FF9DB5', mid: '#D11A6B', deep: '#3D0430', lamp: '#FFE0EA' },
  steel: { hot: '#DCEBFF', mid: '#4C6788', deep: '#0B121F', lamp: '#FFFFFF' },
  signal: { hot: '#FF5A45', mid: '#A50812', deep: '#1F0205', lamp: '#FFC4BA' },
  lagoon: { hot: '#7DF9E1', mid: '#0B87A6', deep: '#06203F', lamp: '#DBFFF8' },
  mango: { hot: '#FFE14D', mid: '#F0551E', deep: '#52093A', lamp: '#FFF4CC' },
  neon: { hot: '#FF5FD2', mid: '#4B2BE0', deep: '#0A0838', lamp: '#BFF4FF' },
} as const satisfies Record<string, Palette>;

export type PaletteName = keyof typeof palettes;
