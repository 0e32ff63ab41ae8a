import { isTable, titleOf, type Piece } from '@banquette/core/floorplan/draft';
import { moved, resized } from '@banquette/core/floorplan/editing';
import { grow, scaleBox, type Box } from '@banquette/core/floorplan/geometry';
import { MAX_TABLE_CAPACITY } from '@banquette/core/floorplan/schema';
import { formatMoney } from '@banquette/core/shared/money';
import { memo, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';
import { chosen } from '@/components/ui/chosen';
import type { DraftStore } from '@/store/floorDraft';
import type { Camera } from '../drawing/camera';
import { frameStyle } from '../drawing/frame';
import { LandmarkShape } from '../drawing/LandmarkShape';
import { TableShape } from '../drawing/TableShape';

interface PieceViewProps {
  store: DraftStore;
  piece: Piece;
  selected: boolean;
  flaw: string | undefined;
  currency: string;
  cellSize: number;
  camera: SharedValue<Camera>;
}

const OUTLINE_GAP = 10;
const HANDLE = 44;

/** A piece keeps a drag to itself until it is dropped, so nothing else in the room renders meanwhile. */
export const PieceView = memo(function PieceView(props: PieceViewProps): ReactElement {
  const { store, piece, selected, flaw, currency, cellSize, camera } = props;
  const [dragged, setDragged] = useState<Box | null>(null);
  const frame = scaleBox(dragged ?? piece, cellSize);

  function drag(reshape: (piece: Piece, across: number, down: number) => Box): PanGesture {
    const boxAt = (by: { translationX: number; translationY: number }): Box => {
      const cell = cellSize * camera.get().scale;
      return reshape(piece, by.translationX / cell, by.translationY / cell);
    };
    return Gesture.Pan()
      .withTestId(`${reshape === moved ? 'move' : 'resize'} ${piece.key}`)
      .runOnJS(true)
      .minDistance(2)
      .maxPointers(1)
      .onUpdate((by) => setDragged((last) => (shallow(last, boxAt(by)) ? last : boxAt(by))))
      .onEnd((by, completed) => {
        const { edit, select } = store.getState();
        if (completed && !shallow(boxAt(by), moved(piece, 0, 0))) edit([piece.key], boxAt(by));
        select(piece.key);
        setDragged(null);
      });
  }

  const caption =
    isTable(piece) && !piece.active
      ? 'Off sale'
      : isTable(piece)
        ? formatMoney(piece.minSpendCents, currency)
        : '';
  return (
    <>
      <GestureDetector gesture={drag(moved)}>
        <View collapsable={false} style={[frameStyle(frame), { zIndex: selected || dragged ? 1 : 0 }]}>
          <Pressable
            role="button"
            aria-label={[titleOf(piece), flaw ?? caption].filter(Boolean).join(', ')}
            {...chosen(selected)}
            className="web:cursor-move"
            onPress={() => store.getState().select(piece.key)}
          >
            {isTable(piece) ? (
              <TableShape
                name={piece.name}
                shape={piece.shape}
                // Seats that are still being typed can be anything.
                capacity={Math.min(piece.capacity || 0, MAX_TABLE_CAPACITY)}
                width={frame.w}
                height={frame.h}
                tone={flaw ? 'danger' : piece.active ? 'success' : 'taken'}
                caption={flaw ?? caption}
              />
            ) : (
              <>
                <LandmarkShape kind={piece.kind} width={frame.w} height={frame.h} />
                {!!flaw && (
                  <View className="absolute inset-0 rounded-tile border border-danger bg-danger/15" />
                )}
              </>
            )}
          </Pressable>
        </View>
      </GestureDetector>
      {(selected || !!dragged) && (
        <View
          className="pointer-events-none z-10 rounded-tile border border-accent-light"
          style={frameStyle(grow(frame, OUTLINE_GAP))}
        />
      )}
      {selected && (
        <GestureDetector gesture={drag(resized)}>
          {/* The inspector's steppers do the same for a keyboard or a screen reader. */}
          <View
            testID="resize-handle"
            collapsable={false}
            className="z-10 items-center justify-center web:cursor-nwse-resize"
            style={frameStyle(
              grow({ x: frame.x + frame.w + 8, y: frame.y + frame.h + 8, w: 0, h: 0 }, HANDLE / 2),
            )}
          >
            <View className="size-4 rounded-pill border-2 border-accent bg-ink" />
          </View>
        </GestureDetector>
      )}
    </>
  );
});
