import type { AuditEntry } from '../audit/schema';
import { formatCount, formatHours, WEEKDAYS } from '../shared/format';
import type { Settings } from './settings';

type Line = Pick<AuditEntry, 'topic' | 'what'>;

const TERMS = [
  { key: 'servicePercent', topic: 'prices', name: 'service', show: (rate: number) => `${rate}%` },
  { key: 'taxPercent', topic: 'prices', name: 'tax', show: (rate: number) => `${rate}%` },
  {
    key: 'cancelHours',
    topic: 'money',
    name: 'the cancellation notice',
    show: (hours: number) => formatCount(hours, 'hour'),
  },
  {
    key: 'bookingWindowDays',
    topic: 'venue',
    name: 'the booking window',
    show: (days: number) => formatCount(days, 'day'),
  },
] as const;

const PROFILE: [key: keyof Settings, name: string][] = [
  ['name', 'name'],
  ['description', 'description'],
  ['address', 'address'],
  ['area', 'area'],
  ['city', 'city'],
  ['lat', 'position'],
  ['lng', 'position'],
  ['genres', 'genres'],
  ['photos', 'photos'],
  ['dressCode', 'dress code'],
  ['minimumAge', 'minimum age'],
  ['contact', 'contact'],
];

function hoursInWords({ hours }: Settings, weekday: number): string {
  const night = hours.find(({ day }) => day === weekday);
  return night ? formatHours(night) : 'closed';
}

/** What the audit log says of a change of settings. Empty where nothing differs. */
export function describeChanges(before: Settings, after: Settings): Line[] {
  const lines: Line[] = TERMS.filter(({ key }) => before[key] !== after[key]).map(
    ({ key, topic, name, show }) => ({
      topic,
      what: `Changed ${name} from ${show(before[key])} to ${show(after[key])}`,
    }),
  );

  for (const [day, name] of WEEKDAYS.entries()) {
    const [was, is] = [hoursInWords(before, day), hoursInWords(after, day)];
    if (was !== is) lines.push({ topic: 'venue', what: `Changed ${name}s from ${was} to ${is}` });
  }

  const edited = PROFILE.filter(([key]) => JSON.stringify(before[key]) !== JSON.stringify(after[key]));
  const names = [...new Set(edited.map(([, name]) => name))];
  if (names.length > 0) lines.push({ topic: 'venue', what: `Edited the profile: ${names.join(', ')}` });
  return lines;
}
