export { VenueQueueScreen as default } from '@/components/admin/VenueQueueScreen';
