import { STATUS_NAMES, type VenueStatus } from '@banquette/core/venues/status';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { VenuePreview } from '@/components/discover/VenuePreview';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/form/SearchField';
import { ListWithInspector } from '@/components/ui/ListWithInspector';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { StatusBanner } from '@/components/venues/StatusBanner';
import { useVenueQueue } from '@/hooks/admin/useVenueQueue';
import { useVenue } from '@/hooks/venues/useVenue';
import { AdminScreen } from './AdminScreen';
import { Decisions } from './Decisions';
import { PayoutControl } from './PayoutControl';
import { QueueRow } from './QueueRow';

const STATUSES: VenueStatus[] = ['pending', 'published', 'suspended', 'draft', 'closed'];

function Empty({ status, searching }: { status: VenueStatus; searching: boolean }): ReactElement {
  if (searching)
    return (
      <EmptyState icon="search-outline" title="No match" message="Try another word, or another status." />
    );
  if (status === 'pending')
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title="The queue is clear"
        message="Venues appear here when they are submitted."
      />
    );
  return <EmptyState icon="storefront-outline" title={`No ${status} venues`} />;
}

export function VenueQueueScreen(): ReactElement {
  const [status, setStatus] = useState<VenueStatus>('pending');
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<{ id: string; name: string } | null>(null);
  const queue = useVenueQueue(status, typed);
  const live = useVenue(chosen?.id);
  const close = (): void => setChosen(null);

  const inspector = (
    <QueryView key={chosen?.id} query={live}>
      {(venue) => (
        <>
          <StatusBanner venue={venue} />
          <Decisions venue={venue} onDecided={close} />
          <PayoutControl venueId={venue.id} />
          <VenuePreview venue={venue} />
        </>
      )}
    </QueryView>
  );

  return (
    <AdminScreen section="venues">
      <View className="gap-4 wide:flex-row wide:justify-between">
        <ChipRow className="wide:flex-1">
          {STATUSES.map((each) => (
            <Chip
              key={each}
              label={STATUS_NAMES[each]}
              selected={each === status}
              onPress={() => setStatus(each)}
            />
          ))}
        </ChipRow>
        <SearchField
          compact
          placeholder="Venue or area"
          value={typed}
          onChangeText={setTyped}
          className="wide:w-[36%]"
        />
      </View>
      <ListWithInspector
        scroll={false}
        open={!!chosen}
        title={chosen?.name ?? ''}
        eyebrow={live.data ? STATUS_NAMES[live.data.status] : undefined}
        onClose={close}
        inspector={inspector}
        placeholder={
          <EmptyState
            icon="eye-outline"
            title="Choose a venue"
            message="It opens here as guests would see it."
          />
        }
      >
        <PagedList
          query={queue}
          gap={8}
          renderItem={(venue) => (
            <QueueRow venue={venue} selected={venue.id === chosen?.id} onPress={() => setChosen(venue)} />
          )}
          empty={<Empty status={status} searching={typed.trim() !== ''} />}
        />
      </ListWithInspector>
    </AdminScreen>
  );
}
