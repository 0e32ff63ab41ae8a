import type { Reservation } from '@banquette/core/booking/schema';
import type { MenuSection } from '@banquette/core/menu/sections';
import { matchesSearch } from '@banquette/core/shared/text';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/form/SearchField';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useMenu } from '@/hooks/menu/useMenu';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { putInRound, useRound } from '@/store/rounds';
import { MenuTile } from './MenuTile';

function searchMenu(menu: MenuSection[], search: string): MenuSection[] {
  return menu
    .map(({ category, items }) => ({
      category,
      items: items.filter(({ name }) => matchesSearch(search, name, category)),
    }))
    .filter(({ items }) => items.length > 0);
}

function Tiles({ menu, reservation }: { menu: MenuSection[]; reservation: Reservation }): ReactElement {
  const round = useRound(reservation.id);
  const [search, setSearch] = useState('');
  const sections = useMemo(() => searchMenu(menu, search), [menu, search]);

  return (
    <>
      <SearchField compact value={search} onChangeText={setSearch} placeholder="Search the menu" />
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4">
        {sections.length === 0 && (
          <EmptyState icon="search-outline" title="Not on the menu" message="Try another name." />
        )}
        {sections.map((section) => (
          <View key={section.category} className="gap-1">
            <Text role="heading" aria-level={2} variant="eyebrow" tone="muted">
              {section.category}
            </Text>
            <View className="-mx-1 flex-row flex-wrap">
              {section.items.map((item) => (
                <MenuTile
                  key={item.id}
                  item={item}
                  currency={reservation.currency}
                  qty={round?.items.find(({ menuItemId }) => menuItemId === item.id)?.qty ?? 0}
                  locked={round !== undefined && round.state !== 'open'}
                  onChange={(qty) =>
                    putInRound(reservation.id, {
                      menuItemId: item.id,
                      name: item.name,
                      priceCents: item.priceCents,
                      qty,
                    })
                  }
                />
              ))}
            </View>
          </View>
        ))}
      </ScrollView>
    </>
  );
}

/** The menu as tiles. A tap adds one to the table's round. */
export function MenuTiles({ reservation }: { reservation: Reservation }): ReactElement {
  const { venue, can } = useOpsVenue();
  const openMenu = { label: 'Open Menu', onPress: () => router.navigate(`/ops/${venue.id}/menu`) };

  return (
    <View className="flex-1 gap-3">
      <QueryView
        query={useMenu(venue)}
        quiet
        empty={
          <EmptyState
            icon="wine-outline"
            title="No menu yet"
            message="A manager adds the items that tables can order."
            action={can('menu') ? openMenu : undefined}
          />
        }
      >
        {(menu) => <Tiles menu={menu} reservation={reservation} />}
      </QueryView>
    </View>
  );
}
