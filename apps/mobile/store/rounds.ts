import type { Order } from '@banquette/core/orders/schema';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { onAccountChange } from './account';

export type RoundItem = Order['items'][number];

/** An order that is being put together. */
export interface Round {
  /** Kept through every retry, so that the round is placed once. */
  requestId: string;
  items: RoundItem[];
  /** An `unconfirmed` round may have been placed, so it can be sent again but not changed. */
  state: 'open' | 'sending' | 'unconfirmed';
}

/** By reservation, so that a server can turn to another table and come back. */
const useRounds = create<Record<string, Round | undefined>>(() => ({}));

onAccountChange(() => useRounds.setState({}, true));

export function useRound(reservationId: string): Round | undefined {
  return useRounds((rounds) => rounds[reservationId]);
}

export function setRound(reservationId: string, round: Round | undefined): void {
  useRounds.setState({ [reservationId]: round });
}

/** Sets how many of an item the round has. Zero takes it out. */
export function putInRound(reservationId: string, item: RoundItem): void {
  const round = useRounds.getState()[reservationId] ?? { requestId: randomUUID(), items: [], state: 'open' };
  const byId = new Map([...round.items, item].map((each) => [each.menuItemId, each]));
  const items = [...byId.values()].filter(({ qty }) => qty > 0);
  setRound(reservationId, items.length > 0 ? { ...round, items } : undefined);
}
