export { ScanScreen as default } from '@/components/door/ScanScreen';
