import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';

/** The way into the table search. */
export function FinderCard({ date }: { date: string }): ReactElement {
  return (
    <Row
      icon="people-outline"
      label="Find a table for your group"
      hint="Every venue, by all-in price per head"
      onPress={() => router.push({ pathname: '/find-table', params: { date } })}
      className="rounded-card border border-accent/25 bg-accent/10 py-1"
    />
  );
}
