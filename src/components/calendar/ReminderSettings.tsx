import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { usePushPermission } from '../../hooks/usePushPermission';
import { useServices } from '../../providers/ServicesContext';
import { IconTile } from '../icons/IconTile';
import { Chip } from '../inputs/Chip';
import { ListGroup } from '../lists/ListGroup';
import { SwitchRow } from '../lists/SwitchRow';
import { PushPermissionNotice } from '../notifications/PushPermissionNotice';
import { Text } from '../text/Text';

const LEAD_MINUTES_OPTIONS = [30, 60, 120, 1440] as const;

export function ReminderSettings() {
  const { t } = useTranslation('calendar');
  const { preferencesStore } = useServices();
  const { areRemindersEnabled, reminderLeadMinutes } = useStore(preferencesStore);
  const { permission, requestPermission } = usePushPermission();

  function setEnabled(isEnabled: boolean) {
    preferencesStore.setState({ areRemindersEnabled: isEnabled });
    if (isEnabled && permission === 'undetermined') {
      requestPermission();
    }
  }

  return (
    <>
      <ListGroup title={t('reminders.heading')}>
        <SwitchRow
          title={t('reminders.switch')}
          subtitle={t('reminders.description')}
          leading={<IconTile name="alarm" tone="amber" />}
          value={areRemindersEnabled}
          onChange={setEnabled}
        />
      </ListGroup>
      {areRemindersEnabled && (
        <>
          <PushPermissionNotice />
          <View
            role="radiogroup"
            aria-label={t('reminders.leadLabel')}
            className="flex-row flex-wrap gap-2"
          >
            {LEAD_MINUTES_OPTIONS.map((minutes) => (
              <Chip
                key={minutes}
                label={t(`reminders.leads.${minutes}`)}
                isSelected={minutes === reminderLeadMinutes}
                onPress={() => preferencesStore.setState({ reminderLeadMinutes: minutes })}
              />
            ))}
          </View>
          <Text variant="caption" color="textMuted" className="px-1">
            {t('reminders.note')}
          </Text>
        </>
      )}
    </>
  );
}
