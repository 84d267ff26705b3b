import { Notice } from './Notice';

/** Explains why a whole screen cannot continue. */
export function OfflineNotice({ message }: { message: string }) {
  return <Notice tone="warning" icon="cloud-off-outline" message={message} />;
}
