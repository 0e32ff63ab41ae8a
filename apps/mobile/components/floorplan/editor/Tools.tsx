import { hasRoomFor, type Tool } from '@banquette/core/floorplan/editing';
import {
  LANDMARK_NAMES,
  landmarkSchema,
  MAX_LANDMARKS,
  MAX_TABLES,
  type Landmark,
} from '@banquette/core/floorplan/schema';
import { useState, type ReactElement } from 'react';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { IconName } from '@/components/ui/Icon';
import { toast } from '@/components/ui/toast';
import type { DraftStore } from '@/store/floorDraft';

const LANDMARK_ICONS: Record<Landmark['kind'], IconName> = {
  dj: 'headset-outline',
  'dance-floor': 'musical-notes-outline',
  bar: 'wine-outline',
  entrance: 'enter-outline',
};

const LIMITS = { table: MAX_TABLES, landmark: MAX_LANDMARKS };

export function Tools({ store }: { store: DraftStore }): ReactElement {
  const [choosing, setChoosing] = useState(false);

  function add(kind: keyof typeof LIMITS, tool: Tool): void {
    const draft = store.getState();
    if (hasRoomFor(kind, draft.pieces)) draft.add(tool);
    else toast.error(`A floorplan has at most ${LIMITS[kind]} ${kind}s.`);
  }

  return (
    <>
      <ChipRow>
        <Chip
          icon="add"
          label="Table"
          accessibilityLabel="Add a table"
          onPress={() => add('table', 'rect')}
        />
        <Chip
          icon="add"
          label="Round"
          accessibilityLabel="Add a round table"
          onPress={() => add('table', 'round')}
        />
        <Chip
          icon="add"
          label="Landmark"
          accessibilityLabel="Add a landmark"
          onPress={() => setChoosing(true)}
        />
      </ChipRow>
      <ActionSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title="Add a landmark"
        actions={landmarkSchema.shape.kind.options.map((kind) => ({
          label: LANDMARK_NAMES[kind],
          icon: LANDMARK_ICONS[kind],
          onPress: () => add('landmark', kind),
        }))}
      />
    </>
  );
}
