export { MapScreen as default } from '@/components/discover/map/MapScreen';
