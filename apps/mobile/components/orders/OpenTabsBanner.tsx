import { tabOf } from '@banquette/core/orders/tab';
import { addDays } from '@banquette/core/shared/dates';
import { formatCount } from '@banquette/core/shared/format';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import type { ShownNight } from '@/hooks/door/useShownNight';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { useTabs } from '@/hooks/orders/useTabs';

/** "Tonight" moves on at closing, just when the last tables are paying. */
export function OpenTabsBanner({ tonight, setDate }: ShownNight): ReactElement | null {
  const lastNight = addDays(tonight, -1);
  const tabs = useTabs(useOpsVenue().venue.id, lastNight);
  const unsettled = tabs.data?.filter((tab) => tabOf(tab).outstandingCents !== 0).length;
  if (!unsettled) return null;
  return (
    <Banner
      message={`${formatCount(unsettled, 'tab from last night is', 'tabs from last night are')} not settled.`}
      action={{ label: 'Open last night', onPress: () => setDate(lastNight) }}
    />
  );
}
