import { payments as paymentDocs } from '../kernel/collections';
import { due, forEachDoc } from '../kernel/pages';
import { confirmPayment, confirmPaymentReads } from './confirmPayment';
import { sendRefund } from './refunds';
import { reconcile } from './settle';
import { startPayment } from './startPayment';
export const payments = {
    calls: { startPayment, confirmPayment },
    firstReads: { confirmPayment: confirmPaymentReads },
    reactions: {
        refundPromised: sendRefund,
        paymentAbandoned: ({ paymentId }, context) => reconcile(context, paymentId),
    },
    sweep: [(context, now) => forEachDoc(due(paymentDocs(), now), (doc) => reconcile(context, doc.id))],
};
