import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../providers/ServicesContext';
import { IconTile } from '../icons/IconTile';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { SwitchRow } from '../lists/SwitchRow';

export function AppSettingsGroup() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { preferencesStore } = useServices();
  const { appearance, isCrashReportingEnabled } = useStore(preferencesStore);
  return (
    <ListGroup title={t('groups.app')}>
      <ListRow
        title={t('rows.notifications')}
        leading={<IconTile name="bell-outline" tone="amber" />}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <ListRow
        title={t('rows.calendar')}
        leading={<IconTile name="calendar-clock-outline" tone="blue" />}
        onPress={() => navigation.navigate('Calendar')}
      />
      <ListRow
        title={t('appearance.title')}
        value={t(`appearance.${appearance}.name`)}
        leading={<IconTile name="theme-light-dark" />}
        onPress={() => navigation.navigate('Appearance')}
      />
      <ListRow
        title={t('rows.switchCentre')}
        leading={<IconTile name="swap-horizontal" />}
        onPress={() => navigation.navigate('SwitchCentre')}
      />
      <ListRow
        title={t('rows.help')}
        leading={<IconTile name="help-circle-outline" />}
        onPress={() => navigation.navigate('Help')}
      />
      <SwitchRow
        title={t('rows.crashReports')}
        subtitle={t('rows.crashReportsDescription')}
        leading={<IconTile name="bug-outline" />}
        value={isCrashReportingEnabled}
        onChange={(isEnabled) => preferencesStore.setState({ isCrashReportingEnabled: isEnabled })}
      />
    </ListGroup>
  );
}
