import { photoUri, type PhotoSize } from '@banquette/core/photos/photo';
import { useCallback } from 'react';
import { useServices } from '@/hooks/shared/useServices';

/** Turns the relative URL that a document holds into an address that an image can load. */
export function usePhotoUri(): (photoUrl: string | null | undefined, size?: PhotoSize) => string | null {
  const { functionsUrl } = useServices().firebase;
  return useCallback(
    (photoUrl, size = 'full') => (photoUrl ? photoUri(functionsUrl, photoUrl, size) : null),
    [functionsUrl],
  );
}
