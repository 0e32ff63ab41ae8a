import { MAX_MENU_ITEMS, type MenuItem } from '@banquette/core/menu/schema';
import { limit, query, type Firestore, type Query } from 'firebase/firestore';
import { collectionOf } from './refs';

export function menuItemsOf(db: Firestore, venueId: string): Query<MenuItem> {
  return query(collectionOf<MenuItem>(db, `venues/${venueId}/menuItems`), limit(MAX_MENU_ITEMS));
}
