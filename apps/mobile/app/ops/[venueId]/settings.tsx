export { SettingsScreen as default } from '@/components/venues/SettingsScreen';
