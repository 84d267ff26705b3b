import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBookingOptionFormat } from '../../hooks/useBookingOptionFormat';
import { useWaitingListFormat } from '../../hooks/useWaitingListFormat';
import { useWaitingListEntries } from '../../hooks/useWaitingLists';
import { Notice } from '../feedback/Notice';
import { RenewalList } from './RenewalList';
import { ViewOfferButton } from './ViewOfferButton';
import { WaitingSummaryRow } from './WaitingSummaryRow';

/** Home's offers, renewals and waiting list positions. Renders nothing when there are none. */
export function BookingPromptsNotice() {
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
              tone="success"
              icon="party-popper"
              title={t('offer.title', { name: entry.student.firstName })}
              message={`${entry.programName} · ${formatWeeklyTime(entry)}\n${formatHeldUntil(entry.offerExpiresAt)}`}
              action={
                <View className="w-full">
                  <ViewOfferButton entry={entry} />
                </View>
              }
            />
          ),
      )}
      <RenewalList />
      <WaitingSummaryRow entries={entries.filter(({ offerExpiresAt }) => !offerExpiresAt)} />
    </>
  );
}
