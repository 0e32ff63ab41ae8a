export interface Random {
  between: (min: number, max: number) => number;
  /** A whole number, both ends included. */
  whole: (min: number, max: number) => number;
  chance: (odds: number) => boolean;
  pick: <T>(items: readonly T[]) => T;
}

/** The same seed gives the same numbers, so the demo looks alike on every machine. */
export function seededRandom(seed: string): Random {
  let state = [...seed].reduce((hash, char) => Math.imul(hash ^ char.charCodeAt(0), 16777619), 2166136261);
  const next = (): number => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
  return {
    between: (min, max) => min + next() * (max - min),
    whole: (min, max) => min + Math.floor(next() * (max - min + 1)),
    chance: (odds) => next() < odds,
    pick: <T>(items: readonly T[]) => items[Math.floor(next() * items.length)] as T,
  };
}
