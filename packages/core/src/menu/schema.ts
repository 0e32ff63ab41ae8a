import * as z from 'zod';
import { centsSchema, idSchema, requiredText, venueIdSchema } from '../contract/fields';

export const MAX_MENU_ITEMS = 500;
export const MAX_MENU_CATEGORIES = 40;

export const categorySchema = requiredText(40, 'Name the category.');

/** `venues/{venueId}/menuItems/{id}` */
export const menuItemSchema = z.object({
  id: idSchema,
  venueId: venueIdSchema,
  category: categorySchema,
  name: requiredText(60, 'Name the item.'),
  priceCents: centsSchema,
  available: z.boolean(),
  /** Its place within the category. */
  position: z.number(),
});
export type MenuItem = z.infer<typeof menuItemSchema>;
