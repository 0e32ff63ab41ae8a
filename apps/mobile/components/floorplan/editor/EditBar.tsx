import { titleOf } from '@banquette/core/floorplan/draft';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { selectedPiece, type DraftStore } from '@/store/floorDraft';

interface EditBarProps {
  store: DraftStore;
  isDirty: boolean;
  /** Opens the inspector, where that is not always on show. */
  onEdit?: () => void;
}

export function EditBar({ store, isDirty, onEdit }: EditBarProps): ReactElement {
  const draft = useStore(store);
  const piece = selectedPiece(draft);

  return (
    <View className="flex-row items-center gap-1.5">
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        disabled={draft.past.length === 0}
        onPress={draft.undo}
      />
      <IconButton
        icon="arrow-redo-outline"
        label="Redo"
        disabled={draft.future.length === 0}
        onPress={draft.redo}
      />
      {piece && onEdit ? (
        <Button
          label="Edit"
          accessibilityLabel={`Edit ${titleOf(piece)}`}
          variant="secondary"
          size="small"
          className="flex-1"
          onPress={onEdit}
        />
      ) : (
        <Text variant="detail" tone={isDirty ? 'warning' : 'muted'} className="flex-1 text-center">
          {isDirty ? 'Unsaved changes' : 'All changes saved'}
        </Text>
      )}
      <IconButton icon="copy-outline" label="Duplicate" disabled={!piece} onPress={draft.duplicate} />
      <IconButton
        icon="trash-outline"
        label="Delete"
        tone="danger"
        disabled={!piece}
        onPress={draft.remove}
      />
    </View>
  );
}
