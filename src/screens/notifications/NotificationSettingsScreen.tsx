import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { showErrorToast } from '../../components/feedback/toasts';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { NotificationKindGroup } from '../../components/notifications/NotificationKindGroup';
import { PushPermissionNotice } from '../../components/notifications/PushPermissionNotice';
import { Text } from '../../components/text/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useNotificationSettings,
  useUpdateNotificationSetting,
} from '../../hooks/useNotificationSettings';
import { useMembership } from '../../providers/MembershipContext';
import { formatEmail } from '../../utils/lineBreaks';

export function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const { user, centre } = useMembership();
  const isOnline = useIsOnline();
  const settingsQuery = useNotificationSettings();
  const updateSetting = useUpdateNotificationSetting(showErrorToast);

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <QueryContent
        query={settingsQuery}
        skeleton={<Skeleton blockHeights={[42, 172, 172, 172]} />}
      >
        {(settings) => (
          <>
            <Text color="textMuted">
              {t('introduction', { centre: centre.name, email: formatEmail(user.email) })}
            </Text>
            <PushPermissionNotice />
            {!isOnline && <Notice tone="blue" icon="cloud-off-outline" message={t('offline')} />}
            {[...new Set(settings.map(({ kind }) => kind))].map((kind) => (
              <NotificationKindGroup
                key={kind}
                kind={kind}
                settings={settings.filter((setting) => setting.kind === kind)}
                onChange={updateSetting.mutate}
              />
            ))}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
