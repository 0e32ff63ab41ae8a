import { WEEKDAYS } from '../shared/format';
import { venueSchema } from './schema';

/** A table is locked night by night, so a night that ran into the next could sell it twice. */
export const weeklyHoursSchema = venueSchema.shape.hours.superRefine((week, context) => {
  for (const [index, { day, open, close }] of week.entries()) {
    const next = week.find((other) => other.day === (day + 1) % 7);
    if (week.findIndex((other) => other.day === day) < index) {
      context.addIssue({
        code: 'custom',
        path: [index, 'day'],
        message: `${WEEKDAYS[day]} is listed twice.`,
      });
    } else if (next && close <= open && close > next.open) {
      const message = `${WEEKDAYS[day]} must close before ${WEEKDAYS[next.day]} opens.`;
      context.addIssue({ code: 'custom', path: [index, 'close'], message });
    }
  }
});
