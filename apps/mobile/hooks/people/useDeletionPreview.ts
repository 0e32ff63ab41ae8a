import type { DeletionPreview } from '@banquette/core/people/deletion';
import type { UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useCallQuery } from '@/hooks/shared/useCallQuery';

/** Asked again on each return to the screen, since the person may have gone to hand over a venue. */
export function useDeletionPreview(): UseQueryResult<DeletionPreview> {
  const preview = useCallQuery('previewDeletion', {}, { staleTime: 0 });
  const { refetch } = preview;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return preview;
}
