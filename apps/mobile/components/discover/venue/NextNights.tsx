import { nightName } from '@banquette/core/discover/city-night';
import { takesBookings } from '@banquette/core/finder/found';
import { bookableDates } from '@banquette/core/nights/night';
import { formatMoney } from '@banquette/core/shared/money';
import type { Venue } from '@banquette/core/venues/schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { describeLeft } from '@/components/finder/words';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTablesLeft } from '@/hooks/finder/useTablesLeft';
import { useNow } from '@/hooks/shared/useNow';
import { Rail } from '../Rail';
import { dotted } from '../words';

const NIGHTS_SHOWN = 5;
const CARD_WIDTH = 136;

interface NextNightsProps {
  venue: Venue;
  tonight: string;
}

function NightCard({ venue, tonight, date }: NextNightsProps & { date: string }): ReactElement {
  const counted = useTablesLeft(venue, date);
  const left = counted === 'not-on-sale' ? null : counted;
  const { label, tone } = left ? describeLeft(left) : ({ label: 'See tables', tone: 'muted' } as const);
  const from =
    left &&
    (left.fromCents === null ? 'Join the waitlist' : `from ${formatMoney(left.fromCents, venue.currency)}`);
  const name = nightName(date, tonight);
  return (
    <Card
      label={dotted(name, label, from)}
      onPress={() => router.push(`/book/${venue.id}?date=${date}`)}
      className="min-h-[88px] grow gap-0.5 rounded-input p-3"
    >
      <Text variant="strong">{name}</Text>
      <Text variant="detail" tone={tone}>
        {label}
      </Text>
      <Text variant="caption">{from}</Text>
    </Card>
  );
}

export function NextNights({ venue, tonight }: NextNightsProps): ReactElement | null {
  const now = useNow();
  const nights = bookableDates(venue, now)
    .slice(0, NIGHTS_SHOWN)
    .filter((date) => takesBookings(venue, date, now));
  if (nights.length === 0 || venue.tableCount === 0) return null;
  return (
    <Section title="Tables">
      <Rail
        items={nights.map((id) => ({ id }))}
        cardWidth={CARD_WIDTH}
        renderCard={({ id }) => <NightCard venue={venue} tonight={tonight} date={id} />}
      />
    </Section>
  );
}
