import type { Feature } from '../kernel/feature';
import { adjustOrder } from './adjustOrder';
import { placeOrder, placeOrderReads } from './placeOrder';
import { refundDeposit } from './refundDeposit';
import { settleTab, undoSettlement } from './settle';

export const orders = {
  calls: { placeOrder, adjustOrder, settleTab, undoSettlement, refundDeposit },
  firstReads: { placeOrder: placeOrderReads },
} satisfies Feature;
