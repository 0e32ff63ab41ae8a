import {
  isSamePlan,
  isTable,
  mergePlans,
  type Piece,
  type TablePiece,
} from '@banquette/core/floorplan/draft';
import { duplicateOf, hasRoomFor, newPiece, type Tool } from '@banquette/core/floorplan/editing';
import { createStore, type StoreApi } from 'zustand';

const UNDO_STEPS = 200;

type Edit = Partial<Omit<TablePiece, 'kind' | 'key'>>;

interface FloorDraft {
  /** The plan as the server had it at `version`, which is null until it has been read. */
  saved: Piece[];
  version: number | null;
  pieces: Piece[];
  past: Piece[][];
  future: Piece[][];
  selectedKey: string | null;
  /** Rises when pieces change under the inspector, whose fields then start again from them. */
  revision: number;

  follow: (stored: Piece[], version: number) => void;
  discard: () => void;
  mergeWith: (stored: Piece[], version: number) => void;
  markSaved: (sent: Piece[], tableIds: string[], version: number) => void;
  select: (key: string | null) => void;
  /** Edits in a row with the same `step` are undone together. */
  edit: (keys: string[], edit: Edit, step?: string) => void;
  add: (tool: Tool) => void;
  duplicate: () => void;
  remove: () => void;
  undo: () => void;
  redo: () => void;
}

export type DraftStore = StoreApi<FloorDraft>;

export function selectedPiece({ pieces, selectedKey }: FloorDraft): Piece | undefined {
  return pieces.find((piece) => piece.key === selectedKey);
}

/** One editor's unsaved floorplan. A piece that an edit leaves alone keeps its identity, and so is not redrawn. */
export function createFloorDraft(): DraftStore {
  let added = 0;
  let lastStep: string | undefined;

  return createStore<FloorDraft>((set, get) => {
    function commit(pieces: Piece[], selectedKey: string | null, step?: string): void {
      const { past, pieces: before } = get();
      const continues = step !== undefined && step === lastStep;
      lastStep = step;
      set({ pieces, selectedKey, future: [], past: continues ? past : [...past, before].slice(-UNDO_STEPS) });
    }

    function jump(to: Partial<FloorDraft>): void {
      lastStep = undefined;
      set({ past: [], future: [], ...to, revision: get().revision + 1 });
    }

    function place(make: (key: string) => Piece): void {
      const piece = make(`new-${(added += 1)}`);
      if (hasRoomFor(isTable(piece) ? 'table' : 'landmark', get().pieces))
        commit([...get().pieces, piece], piece.key);
    }

    return {
      saved: [],
      version: null,
      pieces: [],
      past: [],
      future: [],
      selectedKey: null,
      revision: 0,

      follow(stored, version) {
        const { saved, pieces, version: known } = get();
        if (!isSamePlan(saved, pieces) || version < (known ?? 0)) return;
        if (isSamePlan(saved, stored)) set({ version });
        else jump({ saved: stored, pieces: stored, version });
      },
      discard: () => jump({ pieces: get().saved }),
      mergeWith: (stored, version) =>
        jump({ saved: stored, pieces: mergePlans(get().saved, get().pieces, stored), version }),
      markSaved(sent, tableIds, version) {
        const ids = new Map(sent.filter(isTable).map(({ key }, index) => [key, tableIds[index]]));
        const withIds = (plan: Piece[]): Piece[] =>
          plan.map((piece) => {
            const key = ids.get(piece.key) ?? piece.key;
            return key === piece.key ? piece : { ...piece, key };
          });
        set(({ pieces, past, future, selectedKey }) => ({
          version,
          saved: withIds(sent),
          pieces: withIds(pieces),
          past: past.map(withIds),
          future: future.map(withIds),
          selectedKey: ids.get(selectedKey ?? '') ?? selectedKey,
        }));
      },

      select: (selectedKey) => set({ selectedKey }),
      edit(keys, edit, step) {
        const { pieces, selectedKey } = get();
        commit(
          pieces.map((piece) => (keys.includes(piece.key) ? { ...piece, ...edit } : piece)),
          selectedKey,
          step,
        );
      },
      add(tool) {
        const { pieces, selectedKey } = get();
        const tables = pieces.filter(isTable);
        const like = tables.find(({ key }) => key === selectedKey) ?? tables.at(-1);
        place((key) => newPiece(tool, key, pieces, like));
      },
      duplicate() {
        const piece = selectedPiece(get());
        if (piece) place((key) => duplicateOf(piece, key, get().pieces));
      },
      remove() {
        const piece = selectedPiece(get());
        if (piece)
          commit(
            get().pieces.filter((other) => other !== piece),
            null,
          );
      },
      undo() {
        const { past, pieces, future } = get();
        if (past.length > 0)
          jump({ past: past.slice(0, -1), pieces: past.at(-1), future: [pieces, ...future] });
      },
      redo() {
        const { past, pieces, future } = get();
        if (future.length > 0) jump({ past: [...past, pieces], pieces: future[0], future: future.slice(1) });
      },
    };
  });
}
