import type { PhotoKind } from '@banquette/core/photos/photo';
import { formatCount } from '@banquette/core/shared/format';
import { useState } from 'react';
import { useCaller } from '@/hooks/shared/useCall';
import { toAppError, type AppReason } from '@/lib/api/errors';
import { pickPhotos, shrinkPhoto, type PickedPhoto } from '@/lib/photos/device-photos';

/** May return a promise, which the next photo waits for. */
type OnUploaded = (photoUrl: string) => unknown;

export interface PhotoUpload {
  pick: (onUploaded: OnUploaded, options?: { max?: number }) => void;
  progress: { fraction: number; label: string; previewUri: string } | null;
  error: string | null;
  /** Sends again the photos that failed through no fault of their own. */
  retry: (() => void) | null;
}

const FAULTS_OF_THE_FILE: AppReason[] = ['not-an-image', 'photo-too-large'];
const NO_FAILURE = { error: null, retry: null };

export function usePhotoUpload(kind: PhotoKind): PhotoUpload {
  const call = useCaller();
  const [progress, setProgress] = useState<PhotoUpload['progress']>(null);
  const [failure, setFailure] = useState<Pick<PhotoUpload, 'error' | 'retry'>>(NO_FAILURE);

  /** One photo that fails does not stop the rest. */
  async function send(photos: PickedPhoto[], onUploaded: OnUploaded, notice: string | null): Promise<void> {
    const unsent: PickedPhoto[] = [];
    let error = notice;
    setFailure(NO_FAILURE);
    for (const [index, photo] of photos.entries()) {
      // A callable does not report bytes sent, so progress counts steps.
      const report = (step: string, share: number): void =>
        setProgress({
          fraction: (index + share) / photos.length,
          label: photos.length > 1 ? `${step} ${index + 1} of ${photos.length}` : step,
          previewUri: photo.uri,
        });
      try {
        report('Preparing', 0.1);
        const base64 = await shrinkPhoto(photo);
        report('Uploading', 0.5);
        const { photoUrl } = await call('uploadPhoto', { base64, kind });
        await onUploaded(photoUrl);
      } catch (thrown) {
        const { reason, message } = toAppError(thrown);
        error = message;
        if (!FAULTS_OF_THE_FILE.includes(reason)) unsent.push(photo);
      }
    }
    setProgress(null);
    setFailure({ error, retry: unsent.length > 0 ? () => void send(unsent, onUploaded, null) : null });
  }

  function pick(onUploaded: OnUploaded, { max = 1 } = {}): void {
    pickPhotos(max).then(
      (photos) => {
        // A browser's picker knows no limit.
        const notice = `There was room for ${formatCount(max, 'photo')}, so the rest were left out.`;
        if (photos.length > 0)
          void send(photos.slice(0, max), onUploaded, photos.length > max ? notice : null);
      },
      (thrown: unknown) => setFailure({ error: toAppError(thrown).message, retry: null }),
    );
  }

  return { pick, progress, ...failure };
}
