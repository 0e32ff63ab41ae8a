/** Dates are calendar days, as "YYYY-MM-DD". */
export interface DateRange {
  min?: string;
  max?: string;
}

export interface DateInputProps extends DateRange {
  label: string;
  value: string;
  onChange: (date: string) => void;
}

/** The day that the device's calendar shows at this moment. */
export function calendarDayOf(moment: Date): string {
  return new Date(Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()))
    .toISOString()
    .slice(0, 10);
}
