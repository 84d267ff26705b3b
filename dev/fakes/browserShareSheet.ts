import type { ShareSheet } from '../../src/services/deviceInterfaces';

/** A desktop browser has no share sheet, so a PDF is downloaded and text is shown to copy. */
export const browserShareSheet: ShareSheet = {
  async sharePdf(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'application/pdf' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  shareText: async (text) => void window.prompt('Copy this', text),
  async deleteFiles() {},
};
