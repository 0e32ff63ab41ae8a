import { figuresOf, type DoorList } from '@banquette/core/door/tonight';
import { formatMoney } from '@banquette/core/shared/money';
import type { ReactElement } from 'react';
import { Tile, TileRow } from '@/components/ui/Tile';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';

export function NightFigures({ list, now }: { list: DoorList; now: number }): ReactElement {
  const { tableCount, currency } = useOpsVenue().venue;
  const figures = figuresOf(list, now);
  return (
    <TileRow>
      <Tile label="Tables sold" value={`${figures.tablesSold} / ${tableCount}`} />
      <Tile label="Guests in" value={`${figures.guestsIn} / ${figures.guestsExpected}`} />
      <Tile label="Orders so far" value={formatMoney(figures.ordersCents, currency)} />
      <Tile label="Left to minimums" value={formatMoney(figures.leftToMinimumsCents, currency)} />
    </TileRow>
  );
}
