import type { DraftStore } from '@/store/floorDraft';

/** Only a browser reports keys pressed outside a field. */
export function useShortcuts(_store: DraftStore): void {}
