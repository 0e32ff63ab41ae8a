import * as z from 'zod';
import type { Calls, Reasons } from '../contract/define';
import { idSchema, nothing, requestIdSchema, venueIdSchema } from '../contract/fields';
import { categorySchema, MAX_MENU_CATEGORIES, MAX_MENU_ITEMS, menuItemSchema } from './schema';

const atVenue = z.object({ venueId: venueIdSchema });

export const menuItemInputSchema = menuItemSchema.pick({
  category: true,
  name: true,
  priceCents: true,
  available: true,
});
export const categoryInputSchema = z.object({ name: categorySchema });

export const menuCalls = {
  /** A category that the menu lacks is added at its end. */
  saveMenuItem: {
    access: 'menu',
    input: atVenue.extend({
      ...menuItemInputSchema.shape,
      id: idSchema.optional(),
      requestId: requestIdSchema,
    }),
    output: z.object({ menuItemId: idSchema }),
  },
  deleteMenuItem: { access: 'menu', input: atVenue.extend({ id: idSchema }), output: nothing },
  /** Adds a category, or renames the one that `was` names. */
  saveMenuCategory: {
    access: 'menu',
    input: atVenue.extend({ ...categoryInputSchema.shape, was: categorySchema.optional() }),
    output: nothing,
  },
  /** Its items go with it. */
  deleteMenuCategory: { access: 'menu', input: atVenue.extend(categoryInputSchema.shape), output: nothing },
  /** Puts the categories, or the items of one, in the order given. */
  reorderMenu: {
    access: 'menu',
    input: atVenue.extend({
      categories: z.array(categorySchema).max(MAX_MENU_CATEGORIES).optional(),
      itemIds: z.array(idSchema).max(MAX_MENU_ITEMS).optional(),
    }),
    output: nothing,
  },
} satisfies Calls;

export const menuReasons = {
  'menu-full': `A menu has at most ${MAX_MENU_ITEMS} items in ${MAX_MENU_CATEGORIES} categories.`,
  'category-exists': 'The menu already has a category of that name.',
} satisfies Reasons;
