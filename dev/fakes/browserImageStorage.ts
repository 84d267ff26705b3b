import type { ImageStorage } from '../../src/services/deviceInterfaces';

const getStorageKey = (id: string) => `outbox-image:${id}`;
const getImageUri = (id: string) => localStorage.getItem(getStorageKey(id)) ?? 'data:,';
const fetchBlob = async (uri: string) => (await fetch(uri)).blob();

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A browser has no file system, so queued images are data URLs in localStorage. */
export const browserImageStorage: ImageStorage = {
  async saveImage(id, sourceUri) {
    localStorage.setItem(getStorageKey(id), await readAsDataUrl(await fetchBlob(sourceUri)));
  },
  getImageUri,
  getUploadFile: (id) => fetchBlob(getImageUri(id)),
  deleteImage: (id) => localStorage.removeItem(getStorageKey(id)),
  clearDownloads: async () => {},
};
