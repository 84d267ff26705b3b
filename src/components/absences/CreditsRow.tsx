import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/dates';
import { IconTile } from '../icons/IconTile';
import { ListRow } from '../lists/ListRow';

interface CreditsRowProps {
  count: number;
  firstExpiresOn: string;
}

export function CreditsRow({ count, firstExpiresOn }: CreditsRowProps) {
  const { t } = useTranslation('absences');
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('credits.notice', { count })}
      subtitle={t('credits.noticeExpiry', { count, date: formatDate(firstExpiresOn, 'long') })}
      leading={<IconTile name="ticket-confirmation-outline" tone="success" />}
      onPress={() => navigation.navigate('Credits')}
    />
  );
}
