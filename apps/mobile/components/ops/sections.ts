import type { Permission } from '@banquette/core/staff/roles';
import type { IconName } from '@/components/ui/Icon';

export interface OpsSection {
  /** The last part of its route. */
  name: string;
  permission: Permission;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

/** In the order of the menu. */
export const SECTIONS: OpsSection[] = [
  {
    name: 'setup',
    permission: 'settings',
    label: 'Get published',
    icon: 'rocket-outline',
    activeIcon: 'rocket',
  },
  { name: 'tonight', permission: 'tonight', label: 'Tonight', icon: 'moon-outline', activeIcon: 'moon' },
  { name: 'orders', permission: 'orders', label: 'Orders', icon: 'receipt-outline', activeIcon: 'receipt' },
  {
    name: 'floorplan',
    permission: 'floorplan',
    label: 'Floorplan',
    icon: 'grid-outline',
    activeIcon: 'grid',
  },
  {
    name: 'nights',
    permission: 'floorplan',
    label: 'Nights',
    icon: 'calendar-outline',
    activeIcon: 'calendar',
  },
  { name: 'menu', permission: 'menu', label: 'Menu', icon: 'wine-outline', activeIcon: 'wine' },
  { name: 'events', permission: 'events', label: 'Events', icon: 'ticket-outline', activeIcon: 'ticket' },
  {
    name: 'analytics',
    permission: 'analytics',
    label: 'Analytics',
    icon: 'stats-chart-outline',
    activeIcon: 'stats-chart',
  },
  { name: 'staff', permission: 'staff', label: 'Staff', icon: 'people-outline', activeIcon: 'people' },
  { name: 'audit', permission: 'settings', label: 'Audit log', icon: 'time-outline', activeIcon: 'time' },
  {
    name: 'settings',
    permission: 'settings',
    label: 'Venue settings',
    icon: 'settings-outline',
    activeIcon: 'settings',
  },
];

/** The section that a route under a venue belongs to. The scanner is part of Tonight. */
export function sectionOf(routeName: string): OpsSection | undefined {
  const [first] = routeName.split('/');
  return SECTIONS.find(({ name }) => name === (first === 'scan' ? 'tonight' : first));
}
