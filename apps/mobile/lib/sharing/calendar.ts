import type { CalendarEntry } from '@banquette/core/party/calendar';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

/** Opens the system's own "new event" screen, filled in. */
export async function addToCalendar(entry: CalendarEntry): Promise<void> {
  // That screen needs no permission on Android, nor from iOS 17 on.
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17) await requestCalendarPermissionsAsync();
  const { title, location, notes, url, timeZone } = entry;
  await createEventInCalendarAsync({
    title,
    location,
    notes,
    url,
    timeZone,
    startDate: new Date(entry.startsAt),
    endDate: new Date(entry.endsAt),
  });
}
