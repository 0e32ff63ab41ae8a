import { isTable, type Flaw } from '@banquette/core/floorplan/draft';
import { boundsOf, grow, scaleBox } from '@banquette/core/floorplan/geometry';
import { cellSizeOf, layOutRoom } from '@banquette/core/floorplan/layout';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/ui/EmptyState';
import { selectedPiece, type DraftStore } from '@/store/floorDraft';
import { FloorViewport } from '../drawing/FloorViewport';
import { ZonePanels } from '../drawing/ZonePanels';
import { GridLines } from './GridLines';
import { PieceView } from './PieceView';

interface EditorCanvasProps {
  store: DraftStore;
  flaws: Map<string, Flaw>;
  currency: string;
}

/** Empty grid beyond the furthest piece, to grow into. */
const SPARE_CELLS = 45;
/** A nearly empty room opens with this much space in view, in points. */
const LEAST_VIEW = { w: 440, h: 480 };
/** Room for a zone's name above the top row. */
const MARGIN = 48;

export function EditorCanvas({ store, flaws, currency }: EditorCanvasProps): ReactElement {
  const draft = useStore(store);
  const { pieces } = draft;
  const selected = selectedPiece(draft);
  // Fixed, so that resizing one table does not rescale the room.
  const [cellSize] = useState(() => cellSizeOf(pieces.filter(isTable)));
  const { panels, bounds } = useMemo(
    () =>
      layOutRoom(
        pieces.filter(isTable),
        pieces.filter((piece) => !isTable(piece)),
        cellSize,
      ),
    [pieces, cellSize],
  );
  const used = boundsOf(pieces);
  const grid = { x: 0, y: 0, w: used.x + used.w + SPARE_CELLS, h: used.y + used.h + SPARE_CELLS };
  const deselect = Gesture.Tap()
    .maxDistance(8)
    .runOnJS(true)
    .onStart(() => draft.select(null));

  return (
    <View className="flex-1">
      <FloorViewport
        room={grow(scaleBox(grid, cellSize), MARGIN)}
        home={boundsOf([bounds, { ...bounds, ...LEAST_VIEW }])}
        focus={selected ? scaleBox(selected, cellSize) : null}
      >
        {({ camera }) => (
          <>
            <GestureDetector gesture={deselect}>
              <View collapsable={false} style={StyleSheet.absoluteFill}>
                <GridLines columns={grid.w} rows={grid.h} cellSize={cellSize} />
              </View>
            </GestureDetector>
            <ZonePanels panels={panels} />
            {pieces.map((piece) => (
              <PieceView
                key={piece.key}
                store={store}
                piece={piece}
                selected={piece === selected}
                flaw={flaws.get(piece.key)?.word}
                currency={currency}
                cellSize={cellSize}
                camera={camera}
              />
            ))}
          </>
        )}
      </FloorViewport>
      {pieces.length === 0 && (
        <EmptyState
          className="absolute inset-0"
          icon="grid-outline"
          title="Draw your room"
          message="Guests book by picking a table on this plan."
          action={{ label: 'Add the first table', onPress: () => draft.add('rect') }}
        />
      )}
    </View>
  );
}
