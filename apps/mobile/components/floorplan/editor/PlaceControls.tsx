import { isTable, type Piece } from '@banquette/core/floorplan/draft';
import { moved, NUDGES, resized } from '@banquette/core/floorplan/editing';
import type { Table } from '@banquette/core/floorplan/schema';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Segments } from '@/components/ui/Segments';
import { Stepper } from '@/components/ui/Stepper';
import type { DraftStore } from '@/store/floorDraft';

const SHAPES = [
  { value: 'rect', label: 'Rectangular' },
  { value: 'round', label: 'Round' },
] as const;

const ARROWS = { left: 'arrow-back', up: 'arrow-up', down: 'arrow-down', right: 'arrow-forward' } as const;

/** All that dragging does, a cell at a time. */
export function PlaceControls({ store, piece }: { store: DraftStore; piece: Piece }): ReactElement {
  const { edit } = store.getState();
  const { key, w, h } = piece;

  function reshape(shape: Table['shape']): void {
    const side = Math.min(w, h);
    edit([key], shape === 'round' ? { shape, w: side, h: side } : { shape });
  }

  return (
    <View className="gap-3">
      {isTable(piece) && <Segments label="Shape" options={SHAPES} value={piece.shape} onChange={reshape} />}
      <View className="flex-row flex-wrap gap-2">
        <Stepper
          label="cells wide"
          className="grow"
          value={w}
          format={(cells) => `${cells} wide`}
          onChange={(cells) => edit([key], resized(piece, cells - w, 0))}
        />
        <Stepper
          label="cells deep"
          className="grow"
          value={h}
          format={(cells) => `${cells} deep`}
          onChange={(cells) => edit([key], resized(piece, 0, cells - h))}
        />
      </View>
      <View className="flex-row gap-2">
        {NUDGES.map(({ way, across, down }) => (
          <IconButton
            key={way}
            icon={ARROWS[way]}
            label={`Move ${way}`}
            className="flex-1"
            onPress={() => edit([key], moved(piece, across, down))}
          />
        ))}
      </View>
    </View>
  );
}
