import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareSheet } from '../services/deviceInterfaces';

const getDirectory = () => new Directory(Paths.cache, 'shared-documents');

function deleteDirectory(): void {
  const directory = getDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

export const shareSheet: ShareSheet = {
  // The file outlives the call, because an Android app can read it after the sheet has closed.
  async sharePdf(fileName, content) {
    const directory = getDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  shareText: async (message) => void (await Share.share({ message })),
  // The deletion is synchronous, and its failure must reject rather than throw into a sign-out.
  deleteFiles: () => Promise.resolve().then(deleteDirectory),
};
