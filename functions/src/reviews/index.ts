import { onDocumentWritten } from 'firebase-functions/firestore';
import type { Feature } from '../kernel/feature';
import { followReview, forgetAuthor } from './changes';
import { sweepRatings } from './rating';

export const reviews = {
  reactions: { accountDeleted: forgetAuthor },
  sweep: [sweepRatings],
  functions: (context) => ({
    reviewWritten: onDocumentWritten({ document: 'reviews/{id}', retry: true }, async ({ params, data }) => {
      // New words alone, or the name that we add, move no rating.
      if (!data || data.before.get('stars') === data.after.get('stars')) return;
      await followReview(context, params.id, data.after.get('venueId') ?? data.before.get('venueId'));
    }),
  }),
} satisfies Feature;
