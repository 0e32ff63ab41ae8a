import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';

export default function VenueHomeRoute(): ReactElement {
  const { venue, can } = useOpsVenue();
  const section = venue.status !== 'published' && can('settings') ? 'setup' : 'tonight';
  return <Redirect href={`/ops/${venue.id}/${section}`} />;
}
