import type { ReactElement } from 'react';
import DatePicker from 'react-native-date-picker';
import { colors } from '@/lib/design/tokens';
import { calendarDayOf, type DateInputProps } from './dates';

/** The wheel works in the device's zone, so a day goes in and comes out as that zone's. */
function localMoment(date: string, time: string): Date {
  return new Date(`${date}T${time}`);
}

export function DateInput({ label, value, onChange, min, max }: DateInputProps): ReactElement {
  return (
    <DatePicker
      accessibilityLabel={label}
      mode="date"
      theme="dark"
      dividerColor={colors.accent}
      date={localMoment(value, '12:00:00')}
      minimumDate={min ? localMoment(min, '00:00:00') : undefined}
      maximumDate={max ? localMoment(max, '23:59:59') : undefined}
      onDateChange={(moment) => onChange(calendarDayOf(moment))}
      style={{ alignSelf: 'center' }}
    />
  );
}
