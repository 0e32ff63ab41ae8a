import type { Wish } from '@banquette/core/finder/calls';
import { addDays } from '@banquette/core/shared/dates';
import { formatCount, formatDate } from '@banquette/core/shared/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarHeader } from '@/components/ui/BarHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCity } from '@/hooks/discover/useCity';
import { useFoundTables } from '@/hooks/finder/useFoundTables';
import { useWish } from '@/hooks/finder/useWish';
import { FoundTableCard } from './FoundTableCard';
import { WishControls } from './WishControls';

export function FinderScreen(): ReactElement {
  const { city, isKnown, tonight, distanceTo } = useCity();
  const [params, change] = useWish();
  const date = params.date && params.date > tonight ? params.date : tonight;
  const wish: Wish = { city: city.slug, date, partySize: params.party, maxEachCents: params.each };
  const tables = useFoundTables(isKnown ? wish : null);
  const wider =
    wish.maxEachCents === null
      ? { label: 'Try the next night', onPress: () => change({ date: addDays(date, 1) }) }
      : { label: 'Show any price', onPress: () => change({ each: null }) };

  return (
    <Screen scroll={false} header={<BarHeader title="Find a table" subtitle={city.name} />}>
      <WishControls wish={wish} tonight={tonight} currency={city.currency} onChange={change} />
      <PagedList
        query={tables}
        keyOf={({ table }) => table.id}
        header={
          tables.items.length > 0 && (
            <View className="gap-1">
              <Text
                role="heading"
                aria-level={2}
                variant="section"
              >{`Free on ${formatDate(date, 'long')}`}</Text>
              <Text variant="caption">
                All-in: the minimum spend with service and tax, shared by your party.
              </Text>
            </View>
          )
        }
        renderItem={(found) => (
          <FoundTableCard found={found} wish={wish} distance={distanceTo(found.venue)} />
        )}
        empty={
          <EmptyState
            icon="wine-outline"
            title="No table fits"
            message={`Nothing in ${city.name} is free for ${formatCount(wish.partySize, 'guest')} on ${formatDate(date)}${wish.maxEachCents === null ? '' : ' at that price'}.`}
            action={wider}
          />
        }
      />
    </Screen>
  );
}
