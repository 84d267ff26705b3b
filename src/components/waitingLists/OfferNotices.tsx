import { useTranslation } from 'react-i18next';
import { useBookingOptionFormat } from '../../hooks/useBookingOptionFormat';
import { useWaitingListFormat } from '../../hooks/useWaitingListFormat';
import { useWaitingListEntries } from '../../hooks/useWaitingLists';
import { Notice } from '../feedback/Notice';
import { ViewOfferButton } from './ViewOfferButton';

/** One notice for each spot that is held for the family. */
export function OfferNotices() {
  const { t } = useTranslation('waitingLists');
  const { formatWeeklyTime } = useBookingOptionFormat();
  const { formatHeldUntil } = useWaitingListFormat();
  const entries = useWaitingListEntries();
  return (
    <>
      {entries.map(
        (entry) =>
          entry.offerExpiresAt && (
            <Notice
              key={entry.id}
              isActionBelow
              tone="success"
              icon="party-popper"
              title={t('offer.title', { name: entry.student.firstName })}
              message={`${entry.programName} · ${formatWeeklyTime(entry)}\n${formatHeldUntil(entry.offerExpiresAt)}`}
              action={<ViewOfferButton entry={entry} />}
            />
          ),
      )}
    </>
  );
}
