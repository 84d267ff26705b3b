import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWaitingListEntries } from '../../hooks/useWaitingLists';
import type { Schema } from '../../services/apiTypes';
import { CreditsRow } from '../absences/CreditsRow';
import { UnreadAnnouncementRow } from '../announcements/UnreadAnnouncementRow';
import { Button } from '../buttons/Button';
import { ListGroup } from '../lists/ListGroup';
import { MoveOfferRow } from '../moves/MoveOfferRow';
import { RenewalRow } from '../waitingLists/RenewalRow';
import { WaitingSummaryRow } from '../waitingLists/WaitingSummaryRow';

const MAX_ROW_COUNT = 3;

/** Home's less urgent notices on one card. Rows beyond `MAX_ROW_COUNT` show on request. */
export function UpdatesGroup({ home }: { home: Schema<'Home'> }) {
  const { t } = useTranslation('home');
  const [isExpanded, setIsExpanded] = useState(false);
  const waitingEntries = useWaitingListEntries().filter(({ position }) => position);

  const rows = [
    home.unreadAnnouncements && (
      <UnreadAnnouncementRow key="announcements" {...home.unreadAnnouncements} />
    ),
    home.availableCredits && <CreditsRow key="credits" {...home.availableCredits} />,
    ...home.bookingPrompts.renewals.map((renewal) => (
      <RenewalRow key={`${renewal.student.id}:${renewal.classId}`} renewal={renewal} />
    )),
    ...home.moveOffers.map((offer) => <MoveOfferRow key={offer.enrolmentId} {...offer} />),
    waitingEntries.length > 0 && <WaitingSummaryRow key="waiting" entries={waitingEntries} />,
  ].filter(Boolean);
  if (rows.length === 0) {
    return null;
  }

  const visibleRows = isExpanded ? rows : rows.slice(0, MAX_ROW_COUNT);
  const hiddenRowCount = rows.length - visibleRows.length;
  return (
    <ListGroup>
      {visibleRows}
      {hiddenRowCount > 0 && (
        <Button
          isCompact
          variant="plain"
          label={t('showMoreUpdates', { count: hiddenRowCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}
