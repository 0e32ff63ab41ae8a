import { deferredCode } from '@/hooks/shared/deferredCode';

export const useGestures = deferredCode('gestures', () => import('./gestures'));
