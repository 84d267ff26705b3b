import { useScreenReaderAnnouncement } from '../../hooks/useScreenReaderAnnouncement';
import { getErrorMessage } from '../../services/getErrorMessage';
import { Notice } from './Notice';

/** Shows a mutation's error, and nothing while there is none. */
export function ErrorNotice({ error }: { error: Error | null }) {
  const message = error ? getErrorMessage(error) : undefined;
  useScreenReaderAnnouncement(message);
  return message ? <Notice tone="danger" icon="alert-circle-outline" message={message} /> : null;
}
