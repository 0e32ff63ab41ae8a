import type { Reservation } from '../booking/schema';
import { linesOf, type OrderLine } from '../orders/lines';
import type { Order, Settlement } from '../orders/schema';
import { hasTab, tabOf } from '../orders/tab';
import { moneyCell, toCsv, type CsvCell } from '../shared/csv';
import { sumOf } from '../shared/money';
import { wallClockOf } from '../shared/zones';
import { countReservation, revenueOf } from './totals';

type Columns<Row> = Record<string, (row: Row) => CsvCell>;
type OrderRow = Reservation & { order: Order; line: OrderLine };

function localTime(instant: number, { venue }: Reservation): string {
  const { date, time } = wallClockOf(instant, venue.timeZone);
  return `${date} ${time}`;
}

function money<Row extends Reservation>(centsOf: (row: Row) => number): (row: Row) => CsvCell {
  return (row) => moneyCell(centsOf(row), row.currency);
}

function billed(figure: 'serviceCents' | 'taxCents' | 'outstandingCents'): (row: Reservation) => CsvCell {
  return money((row) => (hasTab(row) ? tabOf(row)[figure] : 0));
}

function paidBy(method: Settlement['method']): (row: Reservation) => CsvCell {
  return money((row) => sumOf(row.settlements, (paid) => (paid.method === method ? paid.amountCents : 0)));
}

const TABLE_COLUMNS: Columns<Reservation> = {
  Night: (row) => row.date,
  Table: (row) => row.tableName,
  Zone: (row) => row.zone,
  Name: (row) => row.hostName,
};

const BOOKING_COLUMNS: Columns<Reservation> = {
  ...TABLE_COLUMNS,
  Arrival: (row) => localTime(row.arriveAt, row),
  Status: (row) => row.status,
  Source: (row) => row.source,
  'Party size': (row) => row.partySize,
  Covers: (row) => countReservation(row).covers,
  Currency: (row) => row.currency,
  'Minimum spend': money((row) => row.minSpendCents),
  Orders: money((row) => row.ordersCents),
  Shortfall: money((row) => countReservation(row).shortfallCents),
  Forfeited: money((row) => countReservation(row).forfeitedCents),
  Revenue: money((row) => revenueOf(countReservation(row))),
  Service: billed('serviceCents'),
  Tax: billed('taxCents'),
  'Deposit kept': money((row) => row.depositHeldCents),
  Cash: paidBy('cash'),
  'Card terminal': paidBy('terminal'),
  Outstanding: billed('outstandingCents'),
  'Booking id': (row) => row.id,
};

const ORDER_COLUMNS: Columns<OrderRow> = {
  ...TABLE_COLUMNS,
  Ordered: (row) => localTime(row.order.createdAt, row),
  Item: ({ line }) => line.name,
  Quantity: ({ line }) => line.qty,
  Voided: ({ line }) => line.voidedQty,
  Comped: ({ line }) => line.compedQty,
  Currency: (row) => row.currency,
  Price: money(({ line }) => line.priceCents),
  Total: money(({ line }) => line.chargedCents),
  'Booking id': (row) => row.id,
};

function sheetOf<Row>(columns: Columns<Row>, rows: Row[], withHeader: boolean): string {
  const cells = rows.map((row) => Object.values(columns).map((cellOf) => cellOf(row)));
  return toCsv(cells, withHeader ? Object.keys(columns) : undefined);
}

/** A row for each booking. Holds that were never paid are left out. */
export function bookingsSheet(reservations: readonly Reservation[], withHeader: boolean): string {
  const bookings = reservations.filter(({ confirmedAt }) => confirmedAt !== null);
  return sheetOf(BOOKING_COLUMNS, bookings, withHeader);
}

/** A row for each line of each order. */
export function ordersSheet(
  orders: readonly Order[],
  reservations: readonly Reservation[],
  withHeader: boolean,
): string {
  const byId = new Map(reservations.map((reservation) => [reservation.id, reservation]));
  const rows = orders.flatMap((order) => {
    const reservation = byId.get(order.reservationId);
    return reservation ? linesOf(order).map((line) => ({ ...reservation, order, line })) : [];
  });
  return sheetOf(ORDER_COLUMNS, rows, withHeader);
}
