import { slotState } from '@banquette/core/booking/availability';
import { byZone, tableTitle } from '@banquette/core/floorplan/plan';
import type { Table } from '@banquette/core/floorplan/schema';
import { formatPrice, formatWhen, ownPrice, usualPrice, type When } from '@banquette/core/nights/prices';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FormError } from '@/components/ui/form/FormError';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Switch } from '@/components/ui/Switch';
import { Tag } from '@/components/ui/Tag';
import { toast } from '@/components/ui/toast';
import { useSlots } from '@/hooks/floorplan/useFloor';
import { useGuardedChange } from '@/hooks/nights/useGuardedChange';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useCaller } from '@/hooks/shared/useCall';
import { useNow } from '@/hooks/shared/useNow';
import { DisplacedBookings } from './DisplacedBookings';
import { PriceSheet, type Pricing } from './PriceSheet';

const STATE_TAGS = {
  held: { label: 'Held', tone: 'warning' },
  booked: { label: 'Booked', tone: 'info' },
  closed: { label: 'Closed', tone: 'neutral' },
} as const;

/** The tables with their prices on a date or a weekday. On a date, each can also be closed. */
export function NightTables({ tables, when }: { tables: Table[]; when: When }): ReactElement {
  const { venue } = useOpsVenue();
  const call = useCaller();
  const now = useNow();
  const date = typeof when === 'string' ? when : null;
  const slots = useSlots(venue.id, date);
  const [pricing, setPricing] = useState<Pricing | null>(null);
  const closing = useGuardedChange<{ table: Table; date: string; closed: boolean }>(
    ({ table, ...closure }, refund) => call('closeTable', { ...closure, tableId: table.id, refund }),
    ({ table, closed }) =>
      toast.success(`${tableTitle(table.name)} is ${closed ? 'closed' : 'open'} on ${formatWhen(when)}`),
    (error) => toast.error(error.message),
  );

  function trailing(table: Table): ReactElement | undefined {
    const state = slotState(
      slots.data?.find((slot) => slot.tableId === table.id),
      now,
    );
    const special = ownPrice(table, when) && <Tag label="Special" tone="accent" />;
    if (!date) return special;
    return (
      <>
        <View>{state === 'available' ? special : <Tag {...STATE_TAGS[state]} />}</View>
        <Switch
          label={`${tableTitle(table.name)} open`}
          value={state !== 'closed'}
          disabled={!slots.data}
          onChange={(open) => closing.start({ table, date, closed: !open })}
        />
      </>
    );
  }

  return (
    <>
      <FormError error={slots.error} />
      {byZone(tables).map(([zone, inZone]) => (
        <Section
          key={zone}
          title={zone}
          action={{ label: 'Set prices', onPress: () => setPricing({ title: zone, tables: inZone }) }}
        >
          <RowGroup>
            {inZone.map((table) => (
              <Row
                key={table.id}
                label={tableTitle(table.name)}
                hint={formatPrice(ownPrice(table, when) ?? usualPrice(table, when), venue.currency)}
                trailing={trailing(table)}
                onPress={() => setPricing({ title: tableTitle(table.name), tables: [table] })}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      {pricing && <PriceSheet {...pricing} when={when} onClose={() => setPricing(null)} />}
      {closing.blocked && <DisplacedBookings blocked={closing.blocked} excludeIds={[]} />}
    </>
  );
}
