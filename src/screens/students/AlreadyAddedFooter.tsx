import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { useScreenReaderAnnouncement } from '../../hooks/useScreenReaderAnnouncement';

export function AlreadyAddedFooter() {
  const { t } = useTranslation('students');
  const navigation = useNavigation();
  useScreenReaderAnnouncement(t('add.alreadyAdded'));
  return (
    <>
      <Notice tone="warning" icon="account-check-outline" message={t('add.alreadyAdded')} />
      <Button
        label={t('add.openList')}
        onPress={() => navigation.dispatch(StackActions.popTo('Students'))}
      />
    </>
  );
}
