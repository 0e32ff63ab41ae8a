import type { User } from '@banquette/core/people/schema';
import { pairId, type Block, type Bookmark, type Follow } from '@banquette/core/social/schema';
import {
  limit,
  orderBy,
  query,
  where,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { collectionOf, docOf } from './refs';

export type FollowSide = 'following' | 'followers';

export function followDoc(db: Firestore, followerId: string, followeeId: string): DocumentReference<Follow> {
  return docOf(db, `follows/${pairId(followerId, followeeId)}`);
}

export function followsOf(db: Firestore, userId: string, side: FollowSide): Query<Follow> {
  const field = side === 'following' ? 'followerId' : 'followeeId';
  return query(collectionOf<Follow>(db, 'follows'), where(field, '==', userId), orderBy('createdAt', 'desc'));
}

export function bookmarkDoc(db: Firestore, userId: string, venueId: string): DocumentReference<Bookmark> {
  return docOf(db, `bookmarks/${pairId(userId, venueId)}`);
}

export function bookmarksOf(db: Firestore, userId: string): Query<Bookmark> {
  return query(
    collectionOf<Bookmark>(db, 'bookmarks'),
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
  );
}

export function blocksBy(db: Firestore, userId: string): Query<Block> {
  return query(collectionOf<Block>(db, 'blocks'), where('blockerId', '==', userId), limit(500));
}

export function peopleNamed(db: Firestore, token: string): Query<User> {
  return query(
    collectionOf<User>(db, 'users'),
    where('searchTokens', 'array-contains', token),
    orderBy('displayName'),
  );
}

export function publicPeopleIn(db: Firestore, city: string): Query<User> {
  return query(
    collectionOf<User>(db, 'users'),
    where('homeCity', '==', city),
    where('privacy', '==', 'public'),
    limit(6),
  );
}
