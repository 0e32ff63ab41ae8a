import { MAX_PHOTOS, type Venue } from '@banquette/core/venues/schema';
import { useEffect, useRef } from 'react';
import { usePhotoUpload, type PhotoUpload } from '@/hooks/photos/usePhotoUpload';
import { useCall } from '@/hooks/shared/useCall';

interface VenuePhotos extends Omit<PhotoUpload, 'pick'> {
  busy: boolean;
  add: () => void;
  remove: (photo: string) => void;
  moveTo: (photo: string, index: number) => void;
}

/** Each change is saved as it is made. */
export function useVenuePhotos({ id: venueId, photos }: Venue): VenuePhotos {
  const { pick, progress, error, retry } = usePhotoUpload('picture');
  // A run of uploads outlives the render that began it, and each builds on the save before.
  const latest = useRef(photos);
  const update = useCall('updateVenue', {
    onSuccess: (_, saved) => {
      latest.current = saved.photos ?? latest.current;
    },
  });
  useEffect(() => {
    latest.current = photos;
  }, [photos]);

  const without = (photo: string): string[] => latest.current.filter((other) => other !== photo);

  return {
    progress,
    retry,
    error: error ?? update.error?.message ?? null,
    busy: progress !== null || update.isPending,
    add: () =>
      pick((photo) => update.mutateAsync({ venueId, photos: [...latest.current, photo] }), {
        max: MAX_PHOTOS - photos.length,
      }),
    remove: (photo) => update.mutate({ venueId, photos: without(photo) }),
    moveTo: (photo, index) => {
      const others = without(photo);
      update.mutate({ venueId, photos: [...others.slice(0, index), photo, ...others.slice(index)] });
    },
  };
}
