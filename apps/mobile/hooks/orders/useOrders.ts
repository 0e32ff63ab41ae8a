import { orderSchema, type Order } from '@banquette/core/orders/schema';
import { useLiveQuery, type Live } from '@/hooks/shared/useLive';
import { useDb } from '@/hooks/shared/useServices';
import { ordersOf } from '@/lib/api/orders';

/** A table's rounds, newest first. */
export function useOrders(reservationId: string): Live<Order[]> {
  return useLiveQuery(['orders', reservationId], ordersOf(useDb(), reservationId), { copy: orderSchema });
}
