import { shifted, type MenuSection } from '@banquette/core/menu/sections';
import { formatCount } from '@banquette/core/shared/format';
import { useState, type ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { confirm } from '@/components/ui/confirm';
import { IconButton } from '@/components/ui/IconButton';
import { toast } from '@/components/ui/toast';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useCall } from '@/hooks/shared/useCall';
import { CategorySheet } from './CategorySheet';

interface CategoryActionsProps {
  section: MenuSection;
  /** Keeps the category on screen through a change of name or place. */
  onChoose: (category: string) => void;
}

export function CategoryActions({
  section: { category, items },
  onChoose,
}: CategoryActionsProps): ReactElement {
  const { id: venueId, menuCategories } = useOpsVenue().venue;
  const [open, setOpen] = useState(false);
  const [renaming, setRenaming] = useState<string | null>(null);
  const reorder = useCall('reorderMenu', { onError: (error) => toast.error(error.message) });
  const remove = useCall('deleteMenuCategory', { onError: (error) => toast.error(error.message) });

  function move(step: -1 | 1): void {
    onChoose(category);
    reorder.mutate({ venueId, categories: shifted(menuCategories, category, step) });
  }

  async function askToDelete(): Promise<void> {
    const message =
      items.length > 0 ? `This also deletes its ${formatCount(items.length, 'item')}.` : undefined;
    if (await confirm({ title: `Delete ${category}?`, message, confirmLabel: 'Delete', danger: true })) {
      remove.mutate({ venueId, name: category });
    }
  }

  const actions: (SheetAction | false)[] = [
    { label: 'Rename', icon: 'pencil', onPress: () => setRenaming(category) },
    category !== menuCategories[0] && { label: 'Move earlier', icon: 'arrow-up', onPress: () => move(-1) },
    category !== menuCategories.at(-1) && { label: 'Move later', icon: 'arrow-down', onPress: () => move(1) },
    { label: 'Delete category', icon: 'trash-outline', danger: true, onPress: askToDelete },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={`Change ${category}`} onPress={() => setOpen(true)} />
      <ActionSheet
        open={open}
        onClose={() => setOpen(false)}
        title={category}
        actions={actions.filter((action) => action !== false)}
      />
      {renaming !== null && (
        <CategorySheet was={renaming} onSaved={onChoose} onClose={() => setRenaming(null)} />
      )}
    </>
  );
}
