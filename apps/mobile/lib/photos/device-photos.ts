import { MAX_FILE_BYTES, MEGA, PHOTO_EDGES } from '@banquette/core/photos/photo';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { AppError } from '../api/errors';

export type PickedPhoto = Pick<ImagePickerAsset, 'uri' | 'width' | 'height' | 'fileSize' | 'type'>;

const JPEG_QUALITY = 0.85;

function unreadable(cause?: unknown): never {
  throw new AppError('not-an-image', {}, cause);
}

/** The system's own picker, which needs no permission. Cancelling picks none. */
export async function pickPhotos(max: number): Promise<PickedPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: max > 1,
    selectionLimit: max,
  }).catch(unreadable);
  return assets ?? [];
}

/** A JPEG, in base64, no larger than the server would keep. */
export async function shrinkPhoto({ uri, width, height, fileSize, type }: PickedPhoto): Promise<string> {
  if (type === 'video') unreadable();
  if ((fileSize ?? 0) > MAX_FILE_BYTES) {
    throw new AppError('photo-too-large', {
      message: `That file is too large. The limit is ${MAX_FILE_BYTES / MEGA} MB.`,
    });
  }
  const edge = PHOTO_EDGES.picture.full;
  const draft = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > edge) draft.resize(width >= height ? { width: edge } : { height: edge });
  const image = await draft.renderAsync().catch(unreadable);
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  draft.release();
  image.release();
  return base64 ?? unreadable();
}
