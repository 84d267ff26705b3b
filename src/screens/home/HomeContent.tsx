import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OverdueBanner } from '../../components/billing/OverdueBanner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ComingUp } from '../../components/home/ComingUp';
import { CountCard } from '../../components/home/CountCard';
import { NextSessionCard } from '../../components/home/NextSessionCard';
import { UpdatesGroup } from '../../components/home/UpdatesGroup';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { NoUpcomingClasses } from '../../components/schedule/NoUpcomingClasses';
import { OfferNotices } from '../../components/waitingLists/OfferNotices';
import { useNow } from '../../hooks/useNow';
import { useMembership } from '../../providers/MembershipContext';
import type { Schema } from '../../services/apiTypes';
import { hasEnded, isStudentExpected } from '../../utils/scheduleEntries';

export function HomeContent({ home }: { home: Schema<'Home'> }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { isHolder } = useMembership();
  const now = useNow();
  // A cached copy can hold sessions that have ended since it was loaded.
  const entries = home.nextSessions.filter((entry) => !hasEnded(entry, now));
  const nextEntry = entries.find(isStudentExpected);
  const isNewFamily = isHolder && !home.hasStudents;

  function openAwards() {
    const studentId = home.unseenAwardStudentId;
    navigation.navigate('Tabs', {
      screen: 'Progress',
      params: studentId ? { studentId } : undefined,
    });
  }

  return (
    <>
      {nextEntry && <NextSessionCard entry={nextEntry} now={now} />}
      {home.overdueAmount && <OverdueBanner amount={home.overdueAmount} />}
      <OfferNotices />
      <View className="flex-row flex-wrap gap-3">
        {isHolder && (
          <CountCard
            kind="messages"
            count={home.unreadMessageCount}
            onPress={() => navigation.navigate('Tabs', { screen: 'Messages' })}
          />
        )}
        <CountCard kind="awards" count={home.unseenAwardCount} onPress={openAwards} />
      </View>
      <UpdatesGroup home={home} />
      {entries.length > 0 && <ComingUp entries={entries.filter((entry) => entry !== nextEntry)} />}
      {entries.length === 0 && !isNewFamily && <NoUpcomingClasses />}
      {isNewFamily && (
        <EmptyState
          illustration={<IconIllustration icon="account-child" />}
          title={t('newFamily.title')}
          message={t('newFamily.message')}
          action={{
            label: t('newFamily.action'),
            onPress: () => navigation.navigate('AddStudent'),
          }}
        />
      )}
    </>
  );
}
