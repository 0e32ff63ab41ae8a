import { operationsScreen } from '@/components/deferred/operationsScreen';

export default operationsScreen('OrdersScreen');
