import { formatAge } from '@banquette/core/shared/format';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import type { Live } from '@/hooks/shared/useLive';
import { useNow } from '@/hooks/shared/useNow';

/** Says how old the list is while the link that keeps it current is down. */
export function SavedListBanner({ list }: { list: Live<unknown> }): ReactElement | null {
  const now = useNow();
  if (!list.reconnecting) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      title={`Reconnecting. List saved ${formatAge(list.savedAt ?? now, now)}`}
      message="You can look up names and codes. Checking in needs a connection."
    />
  );
}
