import type { Activity, Block, Bookmark, Follow } from '@banquette/core/social/schema';
import type { CollectionReference } from 'firebase-admin/firestore';
import { collection } from '../kernel/collections';

export const follows = (): CollectionReference<Follow> => collection('follows');
export const bookmarks = (): CollectionReference<Bookmark> => collection('bookmarks');
export const blocks = (): CollectionReference<Block> => collection('blocks');
export const activity = (): CollectionReference<Activity> => collection('activity');
