import type { Report } from '@banquette/core/analytics/report';
import type { Share } from '@banquette/core/analytics/schema';
import { formatCount } from '@banquette/core/shared/format';
import { formatMoney, formatMoneyExact } from '@banquette/core/shared/money';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { LineItem } from '@/components/ui/LineItem';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

function Panel({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card className="shrink grow basis-[340px] p-5 xl:basis-[40%]">
      <Section title={title}>{children}</Section>
    </Card>
  );
}

interface RankingProps {
  title: string;
  /** Largest first. */
  shares: Share[];
  describeCount: (count: number) => string;
  currency: string;
}

function Ranking({ title, shares, describeCount, currency }: RankingProps): ReactElement {
  const largest = shares[0]?.cents || 1;
  return (
    <Panel title={title}>
      {shares.length === 0 && <Text tone="muted">Nothing in this range.</Text>}
      {shares.map(({ name, count, cents }) => (
        <View key={name} className="gap-1.5">
          <LineItem label={`${name} · ${describeCount(count)}`} value={formatMoney(cents, currency)} />
          <ProgressBar label={`${name}, against the highest`} value={cents / largest} />
        </View>
      ))}
    </Panel>
  );
}

export function Breakdowns({ report, currency }: { report: Report; currency: string }): ReactElement {
  const { now } = report;
  const money = (cents: number): string => formatMoneyExact(cents, currency);
  const bookings = (count: number): string => formatCount(count, 'booking');

  return (
    <View className="flex-row flex-wrap gap-4">
      <Panel title="Where the money came from">
        <LineItem label="Orders" value={money(now.ordersCents)} />
        <LineItem label="Unspent minimums" value={money(now.shortfallCents)} />
        <LineItem label="Forfeited deposits" value={money(now.forfeitedCents)} />
        <Divider dashed />
        <LineItem label="Tables" value={money(now.revenueCents)} strong />
        <LineItem label="Tickets" value={money(now.ticketCents)} strong />
        <Text variant="caption">
          Revenue is what tables earned, without service and tax. Average spend is orders for each seated
          table.
        </Text>
      </Panel>
      <Ranking title="By zone" shares={report.zones} describeCount={bookings} currency={currency} />
      <Ranking title="By weekday" shares={report.weekdays} describeCount={bookings} currency={currency} />
      <Ranking
        title="Top items"
        shares={report.topItems}
        describeCount={(count) => `${count} sold`}
        currency={currency}
      />
    </View>
  );
}
