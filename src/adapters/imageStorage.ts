import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { ImageStorage } from '../services/deviceInterfaces';

// The system may empty the cache directory, and iOS moves the document directory on an app update.
const getFile = (id: string) => new File(Paths.document, `outbox-${id}.jpg`);

export const imageStorage: ImageStorage = {
  saveImage: (id, sourceUri) => new File(sourceUri).copy(getFile(id)),
  getImageUri: (id) => getFile(id).uri,
  getUploadFile(id) {
    const { exists, uri, name } = getFile(id);
    return exists
      ? Promise.resolve({ uri, name, type: 'image/jpeg' })
      : Promise.reject(new Error(`Stored image ${id} does not exist`));
  },
  deleteImage(id) {
    const file = getFile(id);
    if (file.exists) {
      file.delete();
    }
  },
  async clearDownloads() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
