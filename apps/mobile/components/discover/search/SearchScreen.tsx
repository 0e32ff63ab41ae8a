import { hasFilters, NO_FILTERS } from '@banquette/core/discover/filters';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/form/SearchField';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useBack } from '@/components/ui/useBack';
import { useCity } from '@/hooks/discover/useCity';
import { useListings } from '@/hooks/discover/useListings';
import { useSearch } from '@/hooks/discover/useSearch';
import { SEARCH_PROMPT } from '../SearchEntry';
import { FilterChips } from './FilterChips';
import { SearchResults } from './SearchResults';

const KINDS = [
  { value: 'all', label: 'All' },
  { value: 'venues', label: 'Venues' },
  { value: 'events', label: 'Events' },
] as const;

export function SearchScreen(): ReactElement {
  const browsed = useCity();
  const goBack = useBack('/');
  const { params, change, typed, setTyped } = useSearch();
  const { show, ...filters } = params;
  const venues = useListings(browsed, filters);
  // Someone who arrives with a filter came to look, not to type.
  const [cameToType] = useState(show === 'all' && !hasFilters(filters));

  function clear(): void {
    setTyped('');
    change(NO_FILTERS);
  }

  const empty = hasFilters(filters) ? (
    <EmptyState
      icon="search-outline"
      title={`No match in ${browsed.city.name}`}
      message="Check the spelling, or try with fewer filters."
      action={{ label: 'Clear search', onPress: clear }}
    />
  ) : (
    <EmptyState
      icon="moon-outline"
      title={`Nothing listed in ${browsed.city.name} yet`}
      message="You can choose another city on Discover."
      action={{ label: 'Go back', onPress: goBack }}
    />
  );

  return (
    <Screen
      scroll={false}
      className="gap-3"
      header={
        <View className="flex-row items-center gap-3">
          <IconButton icon="chevron-back" label="Back" onPress={goBack} />
          <SearchField
            autoFocus={cameToType}
            placeholder={SEARCH_PROMPT}
            value={typed}
            onChangeText={setTyped}
            className="flex-1"
          />
        </View>
      }
    >
      <FilterChips
        filters={filters}
        tonight={browsed.tonight}
        genres={venues.genres}
        areas={venues.areas}
        onChange={change}
      />
      <Segments label="Show" options={KINDS} value={show} onChange={(kind) => change({ show: kind })} />
      <SearchResults
        browsed={browsed}
        filters={filters}
        show={show}
        venues={venues}
        empty={empty}
        onShowEvents={() => change({ show: 'events' })}
      />
    </Screen>
  );
}
