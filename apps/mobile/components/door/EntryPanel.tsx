import type { Reservation } from '@banquette/core/booking/schema';
import { reservationAdmission, ticketAdmission } from '@banquette/core/door/admission';
import { showCode } from '@banquette/core/shared/codes';
import { formatTime } from '@banquette/core/shared/format';
import type { Ticket } from '@banquette/core/tickets/schema';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Facts } from '@/components/ui/Facts';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { Sheet } from '@/components/ui/Sheet';
import { useWide } from '@/components/ui/useWide';
import { Arrivals } from './Arrivals';
import { BookingDetails } from './BookingDetails';

interface DetailsProps {
  now: number;
  onCheckIn: (code: string) => void;
  onClose: () => void;
}

function TicketDetails({ ticket, now, onCheckIn }: DetailsProps & { ticket: Ticket }): ReactElement {
  const { event, venue, qty, code } = ticket;
  return (
    <>
      <Facts
        boxed
        items={[
          { label: 'Starts', value: formatTime(event.startsAt, venue.timeZone) },
          { label: 'Tickets', value: qty },
          { label: 'Code', value: showCode(code) },
        ]}
      />
      <Arrivals admission={ticketAdmission(ticket)} code={code} now={now} canUndo onCheckIn={onCheckIn} />
    </>
  );
}

/** A booking or a ticket order: in the floor's place on a wide window, and in a sheet on a phone. */
export function EntryPanel({
  entry,
  ...details
}: DetailsProps & { entry: Reservation | Ticket }): ReactElement {
  const wide = useWide();
  const isTicket = 'eventId' in entry;
  const { name, place } = (isTicket ? ticketAdmission(entry) : reservationAdmission(entry)).bearer;
  const heading = {
    title: name,
    eyebrow: isTicket ? place : `${place} · ${entry.zone}`,
    onClose: details.onClose,
  };
  const body = isTicket ? (
    <TicketDetails ticket={entry} {...details} />
  ) : (
    <BookingDetails booking={entry} {...details} />
  );

  if (!wide)
    return (
      <Sheet open {...heading}>
        {body}
      </Sheet>
    );
  return (
    <View role="region" aria-label={name} className="card flex-1 overflow-hidden p-0">
      <PanelHeader {...heading} className="pt-4" />
      <ScrollView tabIndex={0} contentContainerClassName="gap-4 px-5 pb-5">
        {body}
      </ScrollView>
    </View>
  );
}
