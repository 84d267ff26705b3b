import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Schema } from '../../services/apiTypes';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../icons/Icon';
import { IconTile } from '../icons/IconTile';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { SwitchRow } from '../lists/SwitchRow';

const KIND_ICONS: Record<Schema<'NotificationKind'>, { name: IconName; tone: Tone }> = {
  messages: { name: 'chat-outline', tone: 'primary' },
  announcements: { name: 'bullhorn-outline', tone: 'blue' },
  sessions: { name: 'calendar-alert-outline', tone: 'blue' },
  waiting_lists: { name: 'timer-sand', tone: 'pink' },
  makeups: { name: 'ticket-confirmation-outline', tone: 'success' },
  awards: { name: 'medal-outline', tone: 'amber' },
  billing: { name: 'credit-card-outline', tone: 'violet' },
};

interface NotificationKindGroupProps {
  kind: Schema<'NotificationKind'>;
  /** One per channel of `kind`. */
  settings: Schema<'NotificationSetting'>[];
  onChange: (setting: Schema<'NotificationSetting'>) => void;
}

export function NotificationKindGroup({ kind, settings, onChange }: NotificationKindGroupProps) {
  const { t } = useTranslation('notifications');
  const isOnline = useIsOnline();
  const title = t(`kinds.${kind}.title`);
  return (
    <ListGroup>
      <ListRow
        title={title}
        subtitle={t(`kinds.${kind}.description`)}
        leading={<IconTile {...KIND_ICONS[kind]} />}
      />
      {settings.map(({ channel, isEnabled }) => (
        <SwitchRow
          key={channel}
          title={t(`channels.${channel}`)}
          switchLabel={t('switchLabel', { kind: title, channel: t(`channels.${channel}`) })}
          value={isEnabled}
          isDisabled={!isOnline}
          onChange={(value) => onChange({ kind, channel, isEnabled: value })}
        />
      ))}
    </ListGroup>
  );
}
