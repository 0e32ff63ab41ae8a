// A venue's screens load together, so a tablet that shows one can open the rest without a connection.
export { AnalyticsScreen } from '@/components/analytics/AnalyticsScreen';
export { AuditScreen } from '@/components/audit/AuditScreen';
export { ScanScreen } from '@/components/door/ScanScreen';
export { TonightScreen } from '@/components/door/TonightScreen';
export { EventsScreen } from '@/components/events/EventsScreen';
export { FloorEditor } from '@/components/floorplan/editor/FloorEditor';
export { MenuScreen } from '@/components/menu/MenuScreen';
export { NightsScreen } from '@/components/nights/NightsScreen';
export { OrdersScreen } from '@/components/orders/OrdersScreen';
export { StaffScreen } from '@/components/staff/StaffScreen';
export { NewVenueScreen } from '@/components/venues/NewVenueScreen';
export { SettingsScreen } from '@/components/venues/SettingsScreen';
export { SetupScreen } from '@/components/venues/SetupScreen';
