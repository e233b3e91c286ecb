import sharp from 'sharp';
import {
  MAX_IMAGE_BYTES,
  MAX_IMAGE_MEGABYTES,
} from '../../contract/support/rules';
import { Refusal } from '../libs/refusal';

const MAX_MEGAPIXELS = 50;
// Tall enough that a scrolling screenshot stays readable.
const STORED_SIZE = { width: 2000, height: 6000 };

// No other decoder, such as SVG's, ever sees what a member sends.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map(
    kind => `VipsForeignLoad${kind}Buffer`,
  ),
});

const refuseFile = (): never => {
  throw new Refusal('not_an_image', { field: 'images' });
};

const toCleanJpeg = async (base64: string): Promise<Buffer> => {
  const file = Buffer.from(base64, 'base64');
  if (file.length === 0) {
    refuseFile();
  }
  if (file.length > MAX_IMAGE_BYTES) {
    throw new Refusal('image_too_large', {
      field: 'images',
      max: MAX_IMAGE_MEGABYTES,
    });
  }
  const image = sharp(file, {
    autoOrient: true,
    limitInputPixels: false,
    failOn: 'error',
  });
  const { width, height } = await image.metadata().catch(refuseFile);
  if (width * height > MAX_MEGAPIXELS * 2 ** 20) {
    throw new Refusal('image_too_many_pixels', {
      field: 'images',
      max: MAX_MEGAPIXELS,
    });
  }
  return image
    .resize({ ...STORED_SIZE, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseFile);
};

/** Draws each image anew, which leaves its location and other metadata behind. */
export const cleanImages = (images: string[]): Promise<Buffer[]> =>
  Promise.all(images.map(toCleanJpeg));

export const presentImage = async (
  jpeg: Buffer,
): Promise<{ uri: string; aspectRatio: number }> => {
  const { width, height } = await sharp(jpeg).metadata();
  return {
    uri: `data:image/jpeg;base64,${jpeg.toString('base64')}`,
    aspectRatio: width / height,
  };
};
