import { useMutation } from '@tanstack/react-query';
import { useServices } from '../providers/ServicesContext';
import type { ApiClient } from '../services/apiTypes';

/** At up to 4 bytes a character, this stays under the 255 bytes that a file system allows. */
const MAX_TITLE_LENGTH = 60;

export interface PdfSource {
  /** Becomes the file's name, which its recipient sees. */
  title: string;
  download: (api: ApiClient) => Promise<ArrayBuffer>;
}

function toFileName(title: string): string {
  const safeTitle = title.replace(/[\s\\/:*?"<>|#%.[\]{}^`]+/g, '-');
  return `${[...safeTitle].slice(0, MAX_TITLE_LENGTH).join('')}.pdf`;
}

interface SharePdfHandlers {
  onDownloadError: (error: Error) => void;
  onShareError: () => void;
}

export function useSharePdf(
  { title, download }: PdfSource,
  { onDownloadError, onShareError }: SharePdfHandlers,
) {
  const { api, shareSheet } = useServices();
  const { mutate, isPending } = useMutation({ mutationFn: () => download(api) });

  function sharePdf() {
    // Callbacks of `mutate` are skipped after unmounting, so no sheet opens over another screen.
    mutate(undefined, {
      onSuccess: (content) =>
        void shareSheet.sharePdf(toFileName(title), new Uint8Array(content)).catch(onShareError),
      onError: onDownloadError,
    });
  }

  return { sharePdf, isDownloading: isPending };
}
