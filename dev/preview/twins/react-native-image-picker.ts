import type {
  Asset,
  ImageLibraryOptions,
  ImagePickerResponse,
} from 'react-native-image-picker';

const toAsset = async (
  file: File,
  { maxWidth = Infinity, maxHeight = Infinity, quality }: ImageLibraryOptions,
): Promise<Asset> => {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, maxWidth / image.width, maxHeight / image.height);
  const canvas = document.createElement('canvas');
  canvas.width = image.width * scale;
  canvas.height = image.height * scale;
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  // A data URI outlives a reload, as a file on the phone outlives a restart.
  const uri = canvas.toDataURL('image/webp', quality);
  return { uri, fileSize: uri.length * 0.75 };
};

export const launchImageLibrary = (
  options: ImageLibraryOptions,
): Promise<ImagePickerResponse> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = options.selectionLimit !== 1;
    input.oncancel = () => resolve({ didCancel: true });
    input.onchange = () =>
      Promise.all(
        [...(input.files ?? [])].map(file => toAsset(file, options)),
      ).then(
        assets => resolve({ assets }),
        () => resolve({ errorCode: 'others' }),
      );
    input.click();
  });
