import { NO_FILTERS } from '@banquette/core/discover/filters';
import { addDays } from '@banquette/core/shared/dates';
import { formatDate } from '@banquette/core/shared/format';
import { useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonRows } from '@/components/ui/Skeleton';
import { useColumnWidth } from '@/components/ui/useColumnWidth';
import { useCity } from '@/hooks/discover/useCity';
import { useListings } from '@/hooks/discover/useListings';
import { sizes } from '@/lib/design/tokens';
import { AccountButtons } from './AccountButtons';
import { CityHeader } from './CityHeader';
import { Highlights } from './Highlights';
import { NearbyHeading } from './NearbyHeading';
import { NoVenues } from './NoVenues';
import { SearchEntry } from './SearchEntry';
import { VenueCard } from './VenueCard';

const NARROWEST_COLUMN = 330;
const GENRE_CHIPS = 12;

/** The list runs edge to edge for the sake of its rails, so each cell brings its share of the gutters. */
function cellPadding(index: number, columns: number): ViewStyle {
  const column = index % columns;
  return {
    paddingLeft: (sizes.gutter * (columns - column)) / columns,
    paddingRight: (sizes.gutter * (column + 1)) / columns,
    paddingBottom: 16,
  };
}

export function DiscoverScreen(): ReactElement {
  const browsed = useCity();
  const { city, tonight } = browsed;
  const [nightsAhead, setNightsAhead] = useState(0);
  // By city, since another city may have no such genre.
  const [genreIn, setGenreIn] = useState<Record<string, string | null>>({});
  const night = addDays(tonight, nightsAhead);
  const filters = { ...NO_FILTERS, genre: genreIn[city.slug] ?? null };
  const venues = useListings(browsed, filters);
  const columns = Math.max(1, Math.floor(useColumnWidth('grid') / NARROWEST_COLUMN));

  const top = (
    <View className="gap-6 px-5 pb-3 pt-1">
      <View className="-mb-3 gap-3">
        <SearchEntry date={night} genre={filters.genre} />
        <ChipRow>
          {['Tonight', 'Tomorrow'].map((label, ahead) => (
            <Chip
              key={label}
              label={label}
              selected={ahead === nightsAhead}
              onPress={() => setNightsAhead(ahead)}
            />
          ))}
          {venues.genres.slice(0, GENRE_CHIPS).map((genre) => (
            <Chip
              key={genre}
              label={genre}
              selected={genre === filters.genre}
              onPress={() => setGenreIn({ [city.slug]: genre === filters.genre ? null : genre })}
            />
          ))}
        </ChipRow>
      </View>
      {venues.all.length > 0 && (
        <>
          <Highlights browsed={browsed} night={night} filters={filters} listings={venues.all} />
          <NearbyHeading browsed={browsed} />
        </>
      )}
    </View>
  );

  return (
    <Screen
      scroll={false}
      padded={false}
      width="grid"
      header={
        <CityHeader
          browsed={browsed}
          eyebrow={`${formatDate(night, 'weekday')} night`}
          right={<AccountButtons />}
        />
      }
    >
      <PagedList
        tab
        key={city.slug}
        gap={0}
        columns={columns}
        query={venues}
        header={top}
        renderItem={(listing, index) => (
          <View style={cellPadding(index, columns)}>
            <VenueCard listing={listing} date={night} distanceTo={browsed.distanceTo} />
          </View>
        )}
        skeleton={
          <View className="gap-4 px-5">
            <Skeleton className="h-[350px] rounded-hero" />
            <SkeletonRows count={2} />
          </View>
        }
        empty={<NoVenues browsed={browsed} />}
      />
    </Screen>
  );
}
