import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';

export function AccountScreen() {
  const { t } = useTranslation('account');
  return <Screen header={<StackHeader title={t('title')} />} />;
}
