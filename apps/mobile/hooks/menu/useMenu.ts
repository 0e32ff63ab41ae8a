import { menuItemSchema } from '@banquette/core/menu/schema';
import { sectionsOf, type MenuSection } from '@banquette/core/menu/sections';
import type { Venue } from '@banquette/core/venues/schema';
import { useMemo } from 'react';
import { useLiveQuery, type Live } from '@/hooks/shared/useLive';
import { useDb } from '@/hooks/shared/useServices';
import { menuItemsOf } from '@/lib/api/menu';

/** A venue's menu in its order, live. A category can be empty, and an item unavailable. */
export function useMenu({ id, menuCategories }: Pick<Venue, 'id' | 'menuCategories'>): Live<MenuSection[]> {
  const items = useLiveQuery(['menuItems', id], menuItemsOf(useDb(), id), { copy: menuItemSchema });
  const data = useMemo(
    () => items.data && sectionsOf(menuCategories, items.data),
    [menuCategories, items.data],
  );
  return { ...items, data };
}
