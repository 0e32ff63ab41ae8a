import { z } from 'zod';
import { centsSchema, idSchema, requiredText, venueIdSchema } from '../contract/fields';

/** `venues/{venueId}/menuItems/{id}` */
export const menuItemSchema = z.object({
  id: idSchema,
  venueId: venueIdSchema,
  category: requiredText(40, 'Name the category.'),
  name: requiredText(60, 'Name the item.'),
  priceCents: centsSchema,
  available: z.boolean(),
  /** Its place within the category. */
  position: z.number(),
});
export type MenuItem = z.infer<typeof menuItemSchema>;
