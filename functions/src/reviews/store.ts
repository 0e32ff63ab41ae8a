import type { Review } from '@banquette/core/reviews/schema';
import type { CollectionReference } from 'firebase-admin/firestore';
import { collection } from '../kernel/collections';

export const reviews = (): CollectionReference<Review> => collection('reviews');

/** A review that a platform admin removed leaves its id here, and the rules refuse to let it back. */
export const hiddenReviews = (): CollectionReference<{ hiddenAt: number }> => collection('hiddenReviews');
