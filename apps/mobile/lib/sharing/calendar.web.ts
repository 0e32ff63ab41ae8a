import { toIcs, type CalendarEntry } from '@banquette/core/party/calendar';
import { serverNow } from '../clock';
import { shareFile } from './share-file';

/** A browser downloads a file that any calendar opens. */
export function addToCalendar(entry: CalendarEntry): Promise<void> {
  const contents = toIcs(entry, serverNow());
  return shareFile({ name: 'booking.ics', mimeType: 'text/calendar', contents, encoding: 'utf8' });
}
