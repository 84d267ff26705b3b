import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ImagePicker } from '../services/deviceInterfaces';

const MAX_SIDE = 1600;
const JPEG_QUALITY = 0.8;

export const imagePicker: ImagePicker = {
  // The system picker hands over only the chosen photo, so it needs no permission.
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const manipulation = ImageManipulator.manipulate(asset.uri);
    if (Math.max(asset.width, asset.height) > MAX_SIDE) {
      manipulation.resize(asset.width > asset.height ? { width: MAX_SIDE } : { height: MAX_SIDE });
    }
    // The server cannot decode HEIC, which iPhones use.
    const image = await manipulation.renderAsync();
    return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  },
};
