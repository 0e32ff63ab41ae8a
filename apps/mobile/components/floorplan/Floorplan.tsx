import { scaleBox } from '@banquette/core/floorplan/geometry';
import { cellSizeOf, layOutRoom } from '@banquette/core/floorplan/layout';
import { inReadingOrder } from '@banquette/core/floorplan/plan';
import type { Landmark, Table } from '@banquette/core/floorplan/schema';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { haptics } from '@/lib/design/haptics';
import { FloorViewport } from './drawing/FloorViewport';
import { frameStyle } from './drawing/frame';
import { LandmarkShape } from './drawing/LandmarkShape';
import { TableShape } from './drawing/TableShape';
import type { TableTone } from './drawing/tones';
import { ZonePanels } from './drawing/ZonePanels';

export interface TableLook {
  tone: TableTone;
  /** A price or a word, so that state never rests on colour alone. */
  caption: string;
  /** All that a screen reader says of the table. */
  label: string;
  starred?: boolean;
}

interface FloorplanProps {
  tables: Table[];
  landmarks: Landmark[];
  lookOf: (table: Table) => TableLook;
  /** Kept in view. It is ringed, unless its tone is `chosen`. */
  selectedId?: string | null;
  onPressTable: (table: Table) => void;
  /** Gives the size. By default the plan fills its parent. */
  className?: string;
}

/** A browser follows a drag with a click on whatever moved along under the mouse. */
const CLICK_AFTER_DRAG_MS = 200;

export function Floorplan(props: FloorplanProps): ReactElement {
  const { tables, landmarks, lookOf, selectedId, onPressTable, className } = props;
  const [tabbedToId, setTabbedToId] = useState<string | null>(null);
  const pointedAtId = useRef<string | null>(null);
  const { cellSize, ordered, panels, bounds } = useMemo(() => {
    const size = cellSizeOf(tables);
    return { cellSize: size, ordered: inReadingOrder(tables), ...layOutRoom(tables, landmarks, size) };
  }, [tables, landmarks]);
  const inFocus = tables.find((table) => table.id === (tabbedToId ?? selectedId));

  return (
    <FloorViewport room={bounds} focus={inFocus ? scaleBox(inFocus, cellSize) : null} className={className}>
      {({ draggedAt }) => (
        <>
          <ZonePanels panels={panels} />
          {landmarks.map((landmark, index) => (
            <View
              key={index}
              className="pointer-events-none"
              style={frameStyle(scaleBox(landmark, cellSize))}
            >
              <LandmarkShape
                kind={landmark.kind}
                width={landmark.w * cellSize}
                height={landmark.h * cellSize}
              />
            </View>
          ))}
          {ordered.map((table) => {
            const { tone, caption, label, starred } = lookOf(table);
            const frame = scaleBox(table, cellSize);
            const selected = table.id === selectedId;
            const corners = table.shape === 'round' ? 'rounded-pill' : 'rounded-input';
            return (
              <Pressable
                key={table.id}
                role="button"
                aria-label={selected ? `${label}, selected` : label}
                className={`active:opacity-70 ${corners}`}
                style={frameStyle(frame)}
                hitSlop={8}
                onPointerDown={() => (pointedAtId.current = table.id)}
                onFocus={() => {
                  // The room follows the keyboard. Under a pressed mouse button it must stay still.
                  if (pointedAtId.current !== table.id) setTabbedToId(table.id);
                  pointedAtId.current = null;
                }}
                onBlur={() => setTabbedToId(null)}
                onPress={() => {
                  if (Date.now() - draggedAt.get() < CLICK_AFTER_DRAG_MS) return;
                  haptics.selection();
                  onPressTable(table);
                }}
              >
                {selected && tone !== 'chosen' && (
                  <View className={`absolute -inset-[3px] border-2 border-ink ${corners}`} />
                )}
                <TableShape
                  name={table.name}
                  shape={table.shape}
                  capacity={table.capacity}
                  width={frame.w}
                  height={frame.h}
                  tone={tone}
                  caption={caption}
                />
                {starred && (
                  <View className="absolute -right-1.5 -top-1.5 size-[18px] items-center justify-center rounded-pill bg-ink">
                    <Icon name="star" size={11} tone="onAccent" />
                  </View>
                )}
              </Pressable>
            );
          })}
        </>
      )}
    </FloorViewport>
  );
}
