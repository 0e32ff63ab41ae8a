import type { Slot } from './schema';

export type TableState = 'available' | Slot['state'];

export function slotId(date: string, tableId: string): string {
  return `${date}_${tableId}`;
}

/** What a slot means at an instant. An expired hold is free at once, whether or not it has been swept. */
export function slotState(slot: Slot | null | undefined, now: number): TableState {
  if (!slot || (slot.holdExpiresAt !== null && slot.holdExpiresAt <= now)) return 'available';
  return slot.state;
}
