import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../services/apiTypes';
import { Button } from '../buttons/Button';

export function ViewOfferButton({ entry }: { entry: Schema<'WaitingListEntry'> }) {
  const { t } = useTranslation('waitingLists');
  const navigation = useNavigation();
  return (
    <Button
      isCompact
      label={t('offer.view')}
      onPress={() =>
        navigation.navigate('TermOffer', { studentId: entry.student.id, classId: entry.classId })
      }
    />
  );
}
