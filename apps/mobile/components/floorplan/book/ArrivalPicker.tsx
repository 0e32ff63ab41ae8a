import type { ArrivalOption } from '@banquette/core/nights/night';
import { formatClock, formatDate } from '@banquette/core/shared/format';
import { useState, type ReactElement } from 'react';
import { ArrivalChips } from '@/components/party/ArrivalChips';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import type { BookingFloor } from '@/hooks/floorplan/useBookingFloor';
import { haptics } from '@/lib/design/haptics';

export function ArrivalPicker({ floor }: { floor: BookingFloor }): ReactElement | null {
  const { date, arrivals, arrival, choose } = floor;
  const [open, setOpen] = useState(false);
  if (!arrival) return null;

  function pick({ time }: ArrivalOption): void {
    haptics.selection();
    setOpen(false);
    choose({ time });
  }

  return (
    <>
      <Chip
        icon="time-outline"
        label={`Arrive ${formatClock(arrival.time)}`}
        className="!px-3"
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        eyebrow={`${formatDate(date, 'weekday')} night`}
        title="When will you arrive?"
      >
        <ArrivalChips choices={arrivals} value={arrival.at} onChange={pick} />
      </Sheet>
    </>
  );
}
