import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMembership } from '../../providers/MembershipContext';
import type { Schema } from '../../services/apiTypes';
import { Notice } from '../feedback/Notice';
import { SectionHeader } from '../text/SectionHeader';
import { Text } from '../text/Text';
import { CreditCard } from './CreditCard';

const STATUSES = ['available', 'used', 'expired'] as const;

/** Available credits keep the server's order of expiry. The others show the latest first. */
function groupByStatus(credits: Schema<'Credit'>[]) {
  return STATUSES.map((status) => {
    const matches = credits.filter((credit) => credit.status === status);
    return { status, credits: status === 'available' ? matches : matches.reverse() };
  }).filter((group) => group.credits.length > 0);
}

export function CreditList({ credits }: { credits: Schema<'Credit'>[] }) {
  const { t } = useTranslation('absences');
  const navigation = useNavigation();
  const { centre } = useMembership();
  const isOnline = useIsOnline();

  return (
    <>
      {!credits.some(({ status }) => status === 'available') && (
        <Notice
          tone="primary"
          icon="ticket-confirmation-outline"
          title={t('credits.noneAvailableTitle')}
          message={t('credits.explanation', { count: centre.absenceCutoffHours })}
        />
      )}
      {groupByStatus(credits).map((group) => (
        <View key={group.status} className="gap-3">
          <SectionHeader title={t(`credits.section.${group.status}`)} />
          {group.status === 'available' && !isOnline && (
            <Text variant="caption" color="textMuted">
              {t('makeup.offline')}
            </Text>
          )}
          {group.credits.map((credit) => (
            <CreditCard
              key={credit.id}
              credit={credit}
              isBookingDisabled={!isOnline}
              onBook={() => navigation.navigate('BookMakeup', { creditId: credit.id })}
            />
          ))}
        </View>
      ))}
    </>
  );
}
