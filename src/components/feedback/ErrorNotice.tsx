import type { ReactNode } from 'react';
import { useScreenReaderAnnouncement } from '../../hooks/useScreenReaderAnnouncement';
import { getErrorMessage } from '../../services/getErrorMessage';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: Error | null;
  title?: string;
  action?: ReactNode;
}

/** Shows the error of a mutation or of one section's query, and nothing while there is none. */
export function ErrorNotice({ error, ...noticeProps }: ErrorNoticeProps) {
  const message = error ? getErrorMessage(error) : undefined;
  useScreenReaderAnnouncement(message);
  return message ? (
    <Notice tone="danger" icon="alert-circle-outline" message={message} {...noticeProps} />
  ) : null;
}
