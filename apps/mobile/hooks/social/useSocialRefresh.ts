import { useQueryClient } from '@tanstack/react-query';

/** Opens the key of every list that a follow, a bookmark or a block can change. */
export const SOCIAL = 'social';

export function useSocialRefresh(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: [SOCIAL] });
}
