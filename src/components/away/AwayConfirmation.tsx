import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import type { MemberParamList } from '../../routes/paramLists';
import type { Schema } from '../../services/apiTypes';
import { Button } from '../buttons/Button';
import { SuccessState } from '../feedback/SuccessState';
import { Screen } from '../layout/Screen';

interface AwayConfirmationProps {
  sessions: Schema<'AwaySession'>[];
  result: Schema<'AwayResult'>;
}

export function AwayConfirmation({ sessions, result }: AwayConfirmationProps) {
  const { t } = useTranslation(['away', 'common']);
  const navigation = useNavigation<StackNavigationProp<MemberParamList>>();
  const firstNames = [...new Set(sessions.map(({ student }) => student.firstName))];
  const first = firstNames.slice(0, -1).join(', ');
  const last = firstNames.slice(-1).join();

  const footer = (
    <>
      {result.creditCount > 0 && (
        <Button
          variant="secondary"
          label={t('success.openCredits')}
          onPress={() => navigation.replace('Credits')}
        />
      )}
      <Button label={t('common:done')} onPress={() => navigation.goBack()} />
    </>
  );

  return (
    <Screen footer={footer}>
      <SuccessState
        title={t('success.title', { count: result.absenceCount })}
        message={t('success.message', {
          count: result.creditCount,
          names: first ? t('success.names', { first, last }) : last,
        })}
      />
    </Screen>
  );
}
