export { NewVenueScreen as default } from '@/components/venues/NewVenueScreen';
