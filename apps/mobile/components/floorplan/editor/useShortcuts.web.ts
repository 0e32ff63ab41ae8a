import { moved, NUDGES, resized } from '@banquette/core/floorplan/editing';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { selectedPiece, type DraftStore } from '@/store/floorDraft';

function actionFor(
  { key, metaKey, ctrlKey, shiftKey }: KeyboardEvent,
  store: DraftStore,
): (() => void) | undefined {
  const draft = store.getState();
  const name = key.toLowerCase();
  if (metaKey || ctrlKey)
    return { z: shiftKey ? draft.redo : draft.undo, y: draft.redo, d: draft.duplicate }[name];

  const piece = selectedPiece(draft);
  if (!piece) return undefined;
  if (name === 'delete' || name === 'backspace') return draft.remove;
  if (name === 'escape') return () => draft.select(null);
  const nudge = NUDGES.find(({ way }) => name === `arrow${way}`);
  return (
    nudge && (() => draft.edit([piece.key], (shiftKey ? resized : moved)(piece, nudge.across, nudge.down)))
  );
}

/** The keys of a drawing tool. Fields and dialogs keep their own. */
export function useShortcuts(store: DraftStore): void {
  useFocusEffect(
    useCallback(() => {
      const onKey = (event: KeyboardEvent): void => {
        if (event.target instanceof Element && event.target.closest('input, textarea, [role=dialog]')) return;
        const action = actionFor(event, store);
        if (!action) return;
        event.preventDefault();
        action();
      };
      window.addEventListener('keydown', onKey);
      return () => window.removeEventListener('keydown', onKey);
    }, [store]),
  );
}
