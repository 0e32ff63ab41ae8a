import { menuItemInputSchema } from '@banquette/core/menu/calls';
import type { MenuItem } from '@banquette/core/menu/schema';
import { findCategory } from '@banquette/core/menu/sections';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { OpsScreen } from '@/components/ops/OpsScreen';
import { useInspectorForm } from '@/components/ops/useInspectorForm';
import { Button } from '@/components/ui/Button';
import { cx } from '@/components/ui/cx';
import { EmptyState } from '@/components/ui/EmptyState';
import { useZodForm } from '@/components/ui/form/useZodForm';
import { ListWithInspector } from '@/components/ui/ListWithInspector';
import { QueryView } from '@/components/ui/QueryView';
import { useWide } from '@/components/ui/useWide';
import { useMenu } from '@/hooks/menu/useMenu';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { Categories } from './Categories';
import { CategoryItems } from './CategoryItems';
import { CategorySheet } from './CategorySheet';
import { MenuItemForm, type MenuItemValues } from './MenuItemForm';

const BLANK: MenuItemValues = { name: '', category: '', priceCents: NaN, available: true };

export function MenuScreen(): ReactElement {
  const { venue } = useOpsVenue();
  const wide = useWide();
  const menu = useMenu(venue);
  const [picked, setPicked] = useState('');
  const [addingCategory, setAddingCategory] = useState(false);
  const form = useZodForm(menuItemInputSchema, BLANK);
  const { editing, edit, close, finish } = useInspectorForm<MenuItemValues, MenuItem>(form);

  const chosen = findCategory(venue.menuCategories, picked) ?? picked;
  const section = menu.data?.find(({ category }) => category === chosen) ?? menu.data?.[0];
  const item = editing === 'new' ? undefined : (editing ?? undefined);
  const addItem = (): void => void edit('new', { ...BLANK, category: section?.category ?? '' });

  function showSaved(category: string): void {
    setPicked(category);
    finish();
  }

  return (
    <OpsScreen
      title="Menu"
      scroll={false}
      actions={
        <>
          <Button
            label="Category"
            accessibilityLabel="New category"
            icon="add"
            variant="secondary"
            size="small"
            className="grow wide:grow-0"
            onPress={() => setAddingCategory(true)}
          />
          <Button label="New item" icon="add" size="small" className="grow wide:grow-0" onPress={addItem} />
        </>
      }
    >
      <QueryView query={menu}>
        {(sections) => (
          <View className={cx('flex-1 gap-4 pt-1', wide && 'flex-row')}>
            {section && (
              <Categories sections={sections} chosen={section.category} onChoose={setPicked} column={wide} />
            )}
            <ListWithInspector
              open={editing !== null}
              title={item ? 'Edit item' : 'New item'}
              onClose={() => void close()}
              inspector={<MenuItemForm key={item?.id} form={form} item={item} onDone={showSaved} />}
            >
              {section ? (
                <CategoryItems
                  section={section}
                  editedId={item?.id}
                  onEdit={(next) => void edit(next, menuItemInputSchema.parse(next))}
                  onAdd={addItem}
                  onChoose={setPicked}
                />
              ) : (
                <EmptyState
                  icon="wine-outline"
                  title="No menu yet"
                  message="Guests read it before they agree to a minimum, and staff order from it."
                  action={{ label: 'Add the first item', onPress: addItem }}
                />
              )}
            </ListWithInspector>
          </View>
        )}
      </QueryView>
      {addingCategory && <CategorySheet onSaved={setPicked} onClose={() => setAddingCategory(false)} />}
    </OpsScreen>
  );
}
