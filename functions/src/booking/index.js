import { depositPayable } from './deposit';
import { lastHolds } from './holds';
import { holdTable, holdTableReads } from './holdTable';
import { cancelReservation, releaseHold, saveNote } from './hostCalls';
import { sweepReservations } from './sweepReservations';
export const booking = {
    calls: { holdTable, releaseHold, saveNote, cancelReservation },
    firstReads: { holdTable: holdTableReads },
    payables: { deposit: depositPayable },
    reactions: { accountDeleted: ({ userId }) => lastHolds().doc(userId).delete() },
    sweep: [sweepReservations],
};
