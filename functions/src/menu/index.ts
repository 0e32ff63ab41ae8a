import type { Feature } from '../kernel/feature';
import { deleteMenuCategory, reorderMenu, saveMenuCategory } from './categories';
import { deleteMenuItem, saveMenuItem } from './items';

export const menu = {
  calls: { saveMenuItem, deleteMenuItem, saveMenuCategory, deleteMenuCategory, reorderMenu },
} satisfies Feature;
