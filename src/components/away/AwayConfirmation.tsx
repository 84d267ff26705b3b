import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import { useScreenReaderAnnouncement } from '../../hooks/useScreenReaderAnnouncement';
import type { MemberParamList } from '../../routes/paramLists';
import type { Schema } from '../../services/apiTypes';
import { Button } from '../buttons/Button';
import { EmptyState } from '../feedback/EmptyState';
import { IconIllustration } from '../illustrations/IconIllustration';
import { Screen } from '../layout/Screen';

interface AwayConfirmationProps {
  sessions: Schema<'AwaySession'>[];
  result: Schema<'AwayResult'>;
}

/** Not a `SuccessState`, whose confetti is for bookings and payments. */
export function AwayConfirmation({ sessions, result }: AwayConfirmationProps) {
  const { t } = useTranslation(['away', 'common']);
  const navigation = useNavigation<StackNavigationProp<MemberParamList>>();
  const firstNames = [...new Set(sessions.map(({ student }) => student.firstName))];
  const first = firstNames.slice(0, -1).join(', ');
  const last = firstNames.slice(-1).join();
  const title = t('success.title', { count: result.absenceCount });
  const message = t('success.message', {
    count: result.creditCount,
    names: first ? t('success.names', { first, last }) : last,
  });
  const hasCredits = result.creditCount > 0;
  useScreenReaderAnnouncement(`${title} ${message}`);

  const footer = (
    <>
      {hasCredits && (
        <Button label={t('success.openCredits')} onPress={() => navigation.replace('Credits')} />
      )}
      <Button
        variant={hasCredits ? 'plain' : 'primary'}
        label={t('common:done')}
        onPress={() => navigation.goBack()}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <EmptyState
        illustration={<IconIllustration icon="calendar-check-outline" />}
        title={title}
        message={message}
      />
    </Screen>
  );
}
