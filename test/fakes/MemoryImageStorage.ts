import type { ImageStorage } from '../../src/services/deviceInterfaces';

export class MemoryImageStorage implements ImageStorage {
  readonly sourceUrisById = new Map<string, string>();

  clearDownloads = jest.fn(async () => {});

  async saveImage(id: string, sourceUri: string) {
    this.sourceUrisById.set(id, sourceUri);
  }

  getImageUri(id: string) {
    return `file:///documents/${id}.jpg`;
  }

  async getUploadFile(id: string) {
    if (!this.sourceUrisById.has(id)) {
      throw new Error(`Stored image ${id} does not exist`);
    }
    return { uri: this.getImageUri(id), name: `${id}.jpg`, type: 'image/jpeg' };
  }

  deleteImage(id: string) {
    this.sourceUrisById.delete(id);
  }
}
