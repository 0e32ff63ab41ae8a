import { findCity } from '@banquette/core/shared/cities';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRanking } from '@/hooks/social/useFeed';
import { RankingCard } from './RankingCard';

const ON_DISCOVER = 5;

interface RankingRailProps {
  city: string;
  /** The whole ranking with its own states. Otherwise it is an extra that shows only when it has something. */
  whole?: boolean;
}

export function RankingRail({ city, whole }: RankingRailProps): ReactElement | null {
  const { data, error, refetch } = useRanking(city);
  if (!data && whole) {
    if (!error) return <Skeleton className="h-[122px] rounded-card" />;
    return (
      <Banner message="This week's ranking did not load." action={{ label: 'Try again', onPress: refetch }} />
    );
  }
  if (!data?.rows.length) return null;

  const { among, rows } = data;
  return (
    <Section
      title={
        among === 'friends' ? 'Where your friends go' : `Popular in ${findCity(city)?.name ?? 'your city'}`
      }
      detail={whole ? 'Last 7 days' : undefined}
      action={whole ? undefined : { label: 'See all', onPress: () => router.navigate('/social') }}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-5"
        contentContainerClassName="gap-3 px-5"
      >
        {rows.slice(0, whole ? undefined : ON_DISCOVER).map((row, index) => (
          <RankingCard key={row.venue.id} row={row} place={index + 1} among={among} />
        ))}
      </ScrollView>
    </Section>
  );
}
