import { useSignOutWhenDeleted } from '@/hooks/auth/useSignOut';
import { useWelcome } from '@/hooks/auth/useWelcome';
import { useClockSync } from '@/hooks/shared/useNow';

/** Work that goes on whichever screen is showing. It draws nothing, so its updates re-render nothing else. */
export function WhileOpen(): null {
  useClockSync();
  useWelcome();
  useSignOutWhenDeleted();
  return null;
}
