import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { useScreenReaderAnnouncement } from '../../hooks/useScreenReaderAnnouncement';
import { getErrorMessage } from '../../services/getErrorMessage';
import { ScrollToFooterContext } from '../layout/ScrollToFooterContext';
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
  // A form that was submitted from the keyboard may have its footer below the visible content.
  const scrollToFooter = useContext(ScrollToFooterContext);
  return message ? (
    <View onLayout={scrollToFooter}>
      <Notice
        isActionBelow
        tone="danger"
        icon="alert-circle-outline"
        message={message}
        {...noticeProps}
      />
    </View>
  ) : null;
}
