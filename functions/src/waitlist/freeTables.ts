import { slotState } from '@banquette/core/booking/availability';
import type { Table } from '@banquette/core/floorplan/schema';
import { slotRef } from '../booking/lifecycle';
import type { Work } from '../kernel/work';

export async function freeAmong(work: Work, tables: Table[], date: string): Promise<Table[]> {
  const slots = await work.peek(...tables.map((table) => slotRef({ date, tableId: table.id })));
  return tables.filter((_, index) => slotState(slots[index], work.now) === 'available');
}
