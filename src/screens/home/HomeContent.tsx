import { OverdueBanner } from '../../components/billing/OverdueBanner';
import { ComingUp } from '../../components/home/ComingUp';
import { HomeCounts } from '../../components/home/HomeCounts';
import { NextSessionCard } from '../../components/home/NextSessionCard';
import { NoStudents } from '../../components/home/NoStudents';
import { UpdatesGroup } from '../../components/home/UpdatesGroup';
import { NoUpcomingClasses } from '../../components/schedule/NoUpcomingClasses';
import { OfferNotices } from '../../components/waitingLists/OfferNotices';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNow } from '../../hooks/useNow';
import { useMembership } from '../../providers/MembershipContext';
import type { Schema } from '../../services/apiTypes';
import { hasEnded, isStudentExpected } from '../../utils/scheduleEntries';

export function HomeContent({ home }: { home: Schema<'Home'> }) {
  const { isHolder } = useMembership();
  const isLargeText = useIsLargeText();
  const now = useNow();
  // A cached copy can hold sessions that have ended since it was loaded.
  const entries = home.nextSessions.filter((entry) => !hasEnded(entry, now));
  const nextEntry = entries.find(isStudentExpected);
  const emptyState = isHolder && !home.hasStudents ? <NoStudents /> : <NoUpcomingClasses />;
  const comingUp = entries.length > 0 && (
    <ComingUp entries={entries.filter((entry) => entry !== nextEntry)} />
  );

  return (
    <>
      {nextEntry && <NextSessionCard entry={nextEntry} now={now} />}
      {home.overdueAmount && <OverdueBanner amount={home.overdueAmount} />}
      <OfferNotices />
      {entries.length === 0 && emptyState}
      {/* With large text, the counts and updates would push the sessions down by several screens. */}
      {isLargeText && comingUp}
      <HomeCounts home={home} />
      <UpdatesGroup home={home} />
      {!isLargeText && comingUp}
    </>
  );
}
