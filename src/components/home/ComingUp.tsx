import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../providers/MembershipContext';
import type { Schema } from '../../services/apiTypes';
import { Card } from '../lists/Card';
import { ListGroup } from '../lists/ListGroup';
import { SectionHeader } from '../text/SectionHeader';
import { Text } from '../text/Text';
import { ComingUpRow } from './ComingUpRow';

export function ComingUp({ entries }: { entries: Schema<'ScheduleEntry'>[] }) {
  const { t } = useTranslation(['home', 'schedule']);
  const navigation = useNavigation();
  const { isHolder } = useMembership();
  const bookAction = {
    label: t('schedule:bookClass'),
    onPress: () => navigation.navigate('BookClass'),
  };

  return (
    <>
      <SectionHeader title={t('comingUp')} action={isHolder ? bookAction : undefined} />
      {entries.length > 0 ? (
        <ListGroup>
          {entries.map((entry) => (
            <ComingUpRow key={entry.attendanceId} entry={entry} />
          ))}
        </ListGroup>
      ) : (
        <Card>
          <Text color="textMuted">{t('nothingElse')}</Text>
        </Card>
      )}
    </>
  );
}
