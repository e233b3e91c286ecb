import { launchImageLibrary } from 'react-native-image-picker';
import {
  MAX_IMAGE_BYTES,
  MAX_IMAGE_MEGABYTES,
} from '../../contract/support/rules';
import { ApiError } from '../libs/utils/api-error.utils';
import { toastError } from './toast.service';

const UPLOAD_TIMEOUT_MS = 120_000;

/** Resolves to the addresses of the chosen images. One that cannot be sent is left out, with a toast. */
export const pickImages = async (selectionLimit: number): Promise<string[]> => {
  const { assets = [], errorCode } = await launchImageLibrary({
    selectionLimit,
    mediaType: 'photo',
    // Has the phone turn HEIC into JPEG, and shrink a photo for a slow connection.
    assetRepresentationMode: 'compatible',
    maxWidth: 2000,
    maxHeight: 6000,
    quality: 0.8,
  });
  const fitting = assets.filter(
    ({ fileSize = 0 }) => fileSize <= MAX_IMAGE_BYTES,
  );
  if (errorCode) {
    toastError(new ApiError('not_an_image'));
  } else if (fitting.length < assets.length) {
    toastError(new ApiError('image_too_large', { max: MAX_IMAGE_MEGABYTES }));
  }
  // Older Android pickers ignore the limit.
  return fitting.flatMap(({ uri }) => uri ?? []).slice(0, selectionLimit);
};

const readBase64 = async (uri: string): Promise<string> => {
  const file = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = reject;
    reader.readAsDataURL(file);
  });
};

/** The system may have cleared a file away since it was picked. */
export const readImages = (uris: string[]): Promise<string[]> =>
  Promise.all(uris.map(readBase64)).catch(() => {
    throw new ApiError('not_an_image');
  });

export const timeoutFor = (images: string[]): number | undefined =>
  images.length > 0 ? UPLOAD_TIMEOUT_MS : undefined;
