export { LastVenue as default } from '@/components/ops/LastVenue';
