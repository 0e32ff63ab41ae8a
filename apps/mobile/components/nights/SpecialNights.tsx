import type { Table } from '@banquette/core/floorplan/schema';
import { hoursOn } from '@banquette/core/nights/night';
import { datesAhead } from '@banquette/core/nights/special';
import { formatDate, formatHours } from '@banquette/core/shared/format';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';

interface SpecialNightsProps {
  today: string;
  date: string;
  tables: Table[];
  onPick: (date: string) => void;
}

/** Every coming date with hours or prices of its own. */
export function SpecialNights({ today, date, tables, onPick }: SpecialNightsProps): ReactElement | null {
  const { venue } = useOpsVenue();
  const priced = Object.fromEntries(tables.flatMap((table) => Object.entries(table.datePrices)));
  const dates = datesAhead({ ...priced, ...venue.specialNights }, today);
  if (dates.length === 0) return null;

  return (
    <RowGroup title="Special nights">
      {dates.map((each) => {
        const hours = hoursOn(venue, each);
        return (
          <Row
            key={each}
            label={[formatDate(each), venue.specialNights[each]?.name].filter(Boolean).join(' · ')}
            hint={hours ? `${formatHours(hours)}${each in priced ? ' · Special prices' : ''}` : 'Closed'}
            selected={each === date}
            onPress={() => onPick(each)}
          />
        );
      })}
    </RowGroup>
  );
}
