import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBookingOptionFormat } from '../../hooks/useBookingOptionFormat';
import { useWaitingListFormat } from '../../hooks/useWaitingListFormat';
import type { Schema } from '../../services/apiTypes';
import { IconTile } from '../icons/IconTile';
import { ListRow } from '../lists/ListRow';

/** `entries` are those without an offer. Renders nothing when there are none. */
export function WaitingSummaryRow({ entries }: { entries: Schema<'WaitingListEntry'>[] }) {
  const { t } = useTranslation('waitingLists');
  const navigation = useNavigation();
  const { formatWeeklyTime } = useBookingOptionFormat();
  const { formatPosition } = useWaitingListFormat();
  const [entry] = entries;
  if (!entry?.position) {
    return null;
  }

  const text =
    entries.length === 1
      ? {
          title: t('notice.single', {
            name: entry.student.firstName,
            position: formatPosition(entry.position),
          }),
          subtitle: `${entry.programName} · ${formatWeeklyTime(entry)}`,
        }
      : {
          title: t('notice.several', { count: entries.length }),
          subtitle: t('notice.seePositions'),
        };
  return (
    <ListRow
      {...text}
      leading={<IconTile name="timer-sand" tone="primary" />}
      onPress={() => navigation.navigate('WaitingLists')}
    />
  );
}
