import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ImagePicker, LocalImage } from '../services/deviceInterfaces';

const MAX_SIDE = 1600;
const JPEG_QUALITY = 0.8;

/** The server cannot decode HEIC, which iPhones use. */
async function convertToJpeg(uri: string): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(uri);
  // The picker reports a size of 0 when the system gives none, so the decoded image is measured.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_SIDE) {
    context.resize(original.width > original.height ? { width: MAX_SIDE } : { height: MAX_SIDE });
  }
  const resized = await context.renderAsync();
  try {
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    // Each holds a native bitmap, about 48 MB for a 12-megapixel photo, until garbage collection.
    [context, original, resized].forEach((sharedObject) => sharedObject.release());
  }
}

export const imagePicker: ImagePicker = {
  // The system picker returns only the chosen photo, so it needs no permission.
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const asset = assets?.[0];
    return asset ? convertToJpeg(asset.uri) : null;
  },
};
