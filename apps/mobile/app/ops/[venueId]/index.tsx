import { isSettingUp } from '@banquette/core/venues/status';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';

/** Tonight, unless guests cannot see the venue: its admin then starts on the screen that says why. */
export default function VenueHomeRoute(): ReactElement {
  const { venue, can } = useOpsVenue();
  if (venue.status === 'published' || !can('settings')) return <Redirect href={`/ops/${venue.id}/tonight`} />;
  return <Redirect href={`/ops/${venue.id}/${isSettingUp(venue.status) ? 'setup' : 'settings'}`} />;
}
