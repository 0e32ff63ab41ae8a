export { TonightScreen as default } from '@/components/door/TonightScreen';
