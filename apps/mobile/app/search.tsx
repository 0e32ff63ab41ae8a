export { SearchScreen as default } from '@/components/discover/search/SearchScreen';
