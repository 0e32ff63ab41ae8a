export { SetupScreen as default } from '@/components/venues/SetupScreen';
