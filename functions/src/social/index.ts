import { onDocumentWritten } from 'firebase-functions/firestore';
import type { Feature } from '../kernel/feature';
import { mirrorBooking, mirrorBookmark } from './activity';
import { recountCity, sweepRankings } from './cityRanking';
import { forgetPerson } from './forget';
import { getFeed } from './getFeed';
import { getRanking } from './getRanking';
import { setBlocked } from './setBlocked';

export const social = {
  calls: { getFeed, getRanking, setBlocked },
  reactions: {
    reservationConfirmed: mirrorBooking,
    reservationCancelled: mirrorBooking,
    rankingChanged: ({ city }, context) => recountCity(context, city),
    accountDeleted: forgetPerson,
  },
  sweep: [sweepRankings],
  functions: (context) => ({
    bookmarkWritten: onDocumentWritten({ document: 'bookmarks/{id}', retry: true }, ({ params }) =>
      mirrorBookmark(context, params.id),
    ),
  }),
} satisfies Feature;
