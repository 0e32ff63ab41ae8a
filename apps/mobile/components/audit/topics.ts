import type { AuditEntry } from '@banquette/core/audit/schema';
import type { ComponentProps } from 'react';
import type { IconTile } from '@/components/ui/IconTile';

export const TOPICS: Record<AuditEntry['topic'], { label: string } & ComponentProps<typeof IconTile>> = {
  roles: { label: 'Roles', icon: 'people-outline', tone: 'info' },
  prices: { label: 'Prices', icon: 'pricetag-outline', tone: 'warning' },
  money: { label: 'Money', icon: 'cash-outline', tone: 'success' },
  door: { label: 'Door', icon: 'enter-outline', tone: 'accent' },
  venue: { label: 'Venue', icon: 'storefront-outline', tone: 'muted' },
};
