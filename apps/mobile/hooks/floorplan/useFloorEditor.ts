import type { CallInput } from '@banquette/core/contract';
import {
  flawsOf,
  isSamePlan,
  piecesOf,
  planOf,
  type Flaw,
  type Piece,
} from '@banquette/core/floorplan/draft';
import { inReadingOrder } from '@banquette/core/floorplan/plan';
import type { Venue } from '@banquette/core/venues/schema';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useGuardedChange, type GuardedChange } from '@/hooks/nights/useGuardedChange';
import { useCaller } from '@/hooks/shared/useCall';
import { toAppError, unreachable, type AppError } from '@/lib/api/errors';
import { createFloorDraft, type DraftStore } from '@/store/floorDraft';
import { useTables } from './useFloor';

interface Attempt {
  pieces: Piece[];
  input: CallInput<'saveFloorplan'>;
}

interface FloorEditor {
  store: DraftStore;
  loading: { data: true | undefined; error: AppError | null; retry: () => void };
  isDirty: boolean;
  flaws: Map<string, Flaw>;
  save: GuardedChange<void>;
  /** Set while someone else's save stands in the way of this one. */
  conflict: { merge: () => void; discard: () => void } | null;
}

export function useFloorEditor(venue: Venue, onSaved: () => void): FloorEditor {
  const call = useCaller();
  const [store] = useState(createFloorDraft);
  const pieces = useStore(store, (draft) => draft.pieces);
  const saved = useStore(store, (draft) => draft.saved);
  const isLoaded = useStore(store, (draft) => draft.version !== null);
  const isDirty = useMemo(() => !isSamePlan(saved, pieces), [saved, pieces]);
  const flaws = useMemo(() => flawsOf(pieces), [pieces]);

  const tables = useTables(venue.id);
  const { landmarks, floorplanVersion } = venue;
  // A saved copy could be older than the version beside it, and saving that would undo others' work.
  const current = tables.isLive ? tables.data : undefined;
  const stored = useMemo(() => current && piecesOf(inReadingOrder(current), landmarks), [current, landmarks]);
  useEffect(() => {
    if (stored && !isDirty) store.getState().follow(stored, floorplanVersion);
  }, [store, stored, floorplanVersion, isDirty]);

  const unanswered = useRef<Attempt | null>(null);
  async function send(attempt: Attempt): Promise<void> {
    try {
      const { tableIds, version } = await call('saveFloorplan', attempt.input);
      unanswered.current = null;
      store.getState().markSaved(attempt.pieces, tableIds, version);
    } catch (error) {
      const { outcomeUnknown, reason } = toAppError(error);
      if (reason !== 'offline') unanswered.current = outcomeUnknown ? attempt : null;
      throw error;
    }
  }

  const save = useGuardedChange(async (_, refund) => {
    // A save whose answer was lost may have gone through. Repeating it finds out, and names its new tables.
    if (unanswered.current) await send(unanswered.current);
    const draft = store.getState();
    const plan = planOf(draft.pieces, draft.saved);
    const input = {
      ...plan,
      venueId: venue.id,
      version: draft.version ?? 0,
      refund,
      requestId: randomUUID(),
    };
    await send({ pieces: draft.pieces, input });
  }, onSaved);

  function resolve(how: () => void): () => void {
    return () => {
      how();
      save.reset();
    };
  }

  return {
    store,
    loading: {
      data: isLoaded || undefined,
      error: tables.error ?? (tables.reconnecting ? unreachable() : null),
      retry: tables.retry,
    },
    isDirty,
    flaws,
    save,
    conflict:
      stored && save.error?.reason === 'floorplan-changed'
        ? {
            merge: resolve(() => store.getState().mergeWith(stored, floorplanVersion)),
            discard: resolve(store.getState().discard),
          }
        : null,
  };
}
