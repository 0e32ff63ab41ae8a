import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BarHeader } from '@/components/ui/BarHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Photo } from '@/components/ui/Photo';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePhotoUri } from '@/hooks/photos/usePhotoUri';
import { useBookmarks } from '@/hooks/social/useBookmarks';
import { useVenue } from '@/hooks/venues/useVenue';
import { BookmarkButton } from './BookmarkButton';

function BookmarkRow({ venueId }: { venueId: string }): ReactElement {
  const { data: venue, isLoading } = useVenue(venueId);
  const uri = usePhotoUri();
  if (isLoading) return <Skeleton className="h-[90px] rounded-card" />;
  return (
    <Row
      className="rounded-card border border-hairline bg-surface"
      label={venue?.name ?? 'This venue is not available'}
      hint={venue ? [venue.area, ...venue.genres].filter(Boolean).join(' · ') : undefined}
      leading={<Photo uri={uri(venue?.photos[0], 'thumb')} className="h-16 w-16 rounded-input" />}
      trailing={<BookmarkButton venueId={venueId} variant="plain" />}
      onPress={venue ? () => router.push(`/venue/${venueId}`) : undefined}
    />
  );
}

export function BookmarksScreen(): ReactElement {
  return (
    <Screen scroll={false} header={<BarHeader title="Bookmarks" back="/profile" />}>
      <PagedList
        query={useBookmarks()}
        renderItem={({ venueId }) => <BookmarkRow venueId={venueId} />}
        empty={
          <EmptyState
            icon="bookmark-outline"
            title="No bookmarks yet"
            message="Tap the bookmark on a venue to keep it here."
            action={{ label: 'Discover venues', onPress: () => router.navigate('/') }}
          />
        }
      />
    </Screen>
  );
}
