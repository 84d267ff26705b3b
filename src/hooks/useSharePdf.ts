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

export function useSharePdf({ title, download }: PdfSource) {
  const { api, shareSheet } = useServices();
  const downloadMutation = useMutation({ mutationFn: () => download(api) });
  const shareMutation = useMutation({
    mutationFn: (content: ArrayBuffer) =>
      shareSheet.sharePdf(toFileName(title), new Uint8Array(content)),
  });

  function sharePdf() {
    shareMutation.reset();
    // A callback of `mutate` is skipped after unmounting, so no sheet opens over another screen.
    downloadMutation.mutate(undefined, { onSuccess: (content) => shareMutation.mutate(content) });
  }

  return {
    sharePdf,
    isDownloading: downloadMutation.isPending,
    downloadError: downloadMutation.error,
    hasShareFailed: shareMutation.isError,
  };
}
