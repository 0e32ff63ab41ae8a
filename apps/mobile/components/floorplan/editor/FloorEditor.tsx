import { isTable, titleOf, unfitKeys } from '@banquette/core/floorplan/draft';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useGestures } from '@/components/deferred/useGestures';
import { DisplacedBookings } from '@/components/nights/DisplacedBookings';
import { OpsScreen } from '@/components/ops/OpsScreen';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/form/FormError';
import { ListWithInspector } from '@/components/ui/ListWithInspector';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { toast } from '@/components/ui/toast';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useWide } from '@/components/ui/useWide';
import { useFloorEditor } from '@/hooks/floorplan/useFloorEditor';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { sizes } from '@/lib/design/tokens';
import { selectedPiece } from '@/store/floorDraft';
import { ConflictDialog } from './ConflictDialog';
import { EditBar } from './EditBar';
import { PlaceControls } from './PlaceControls';
import { RoomSummary } from './RoomSummary';
import { TableForm } from './TableForm';
import { Tools } from './Tools';
import { useShortcuts } from './useShortcuts';

export function FloorEditor(): ReactElement {
  const { venue } = useOpsVenue();
  const { currency } = venue;
  const wide = useWide();
  const gestures = useGestures();
  const insets = useSafeAreaInsets();
  const { store, loading, isDirty, flaws, save, conflict } = useFloorEditor(venue, () =>
    toast.success('Floorplan saved'),
  );
  const draft = useStore(store);
  const selected = selectedPiece(draft);
  // On a phone the inspector covers the room, so it waits to be asked for.
  const [asked, setAsked] = useState(false);
  useLeaveGuard(isDirty);
  useShortcuts(store);

  function trySave(): void {
    const [first] = flaws;
    if (!first) return save.start();
    draft.select(first[0]);
    toast.error(first[1].sentence);
  }

  const inspector = selected && (
    <>
      {isTable(selected) && (
        <TableForm
          key={`${selected.key} ${draft.revision}`}
          store={store}
          table={selected}
          currency={currency}
        />
      )}
      <PlaceControls store={store} piece={selected} />
    </>
  );

  return (
    <OpsScreen
      title="Floorplan"
      scroll={false}
      right={
        <Button
          label="Save"
          size="small"
          className="px-6"
          disabled={!isDirty}
          loading={save.isPending}
          onPress={trySave}
        />
      }
    >
      <QueryView query={loading} skeleton={<Skeleton className="mb-5 flex-1 rounded-card" />}>
        {() => (
          <ListWithInspector
            scroll={false}
            open={!!selected && (wide || asked)}
            title={selected ? titleOf(selected) : ''}
            onClose={() => (wide ? draft.select(null) : setAsked(false))}
            inspector={inspector}
            placeholder={<RoomSummary store={store} flaws={flaws} currency={currency} />}
          >
            <View className="flex-1 gap-3" style={{ marginBottom: insets.bottom + sizes.gutter }}>
              <Tools store={store} />
              {!conflict && <FormError error={save.error} />}
              <QueryView query={gestures} skeleton={<Skeleton className="flex-1" />}>
                {({ EditorCanvas }) => <EditorCanvas store={store} flaws={flaws} currency={currency} />}
              </QueryView>
              <EditBar store={store} isDirty={isDirty} onEdit={wide ? undefined : () => setAsked(true)} />
            </View>
          </ListWithInspector>
        )}
      </QueryView>
      {conflict && <ConflictDialog {...conflict} onClose={save.reset} />}
      {save.blocked && (
        <DisplacedBookings blocked={save.blocked} excludeIds={unfitKeys(draft.saved, draft.pieces)} />
      )}
    </OpsScreen>
  );
}
