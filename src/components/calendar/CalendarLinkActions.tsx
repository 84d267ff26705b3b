import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Toast } from 'toastify-react-native';
import { useChangeCalendarSubscription } from '../../hooks/useCalendarSubscription';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../providers/ServicesContext';
import { Button } from '../buttons/Button';
import { ConfirmSheet } from '../feedback/ConfirmSheet';
import { Notice } from '../feedback/Notice';
import { showSuccessToast } from '../feedback/toasts';
import { IconTile } from '../icons/IconTile';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { Text } from '../text/Text';

/** `url` is null for a link that still works but that the server can no longer show. */
export function CalendarLinkActions({ url }: { url: string | null }) {
  const { t } = useTranslation('calendar');
  const { linkOpener, shareSheet } = useServices();
  const isOnline = useIsOnline();
  const changeSubscription = useChangeCalendarSubscription();
  // Separate states, so that the sheet keeps its text while it slides away.
  const [action, setAction] = useState<'replace' | 'disable'>('replace');
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(nextAction: typeof action) {
    changeSubscription.reset();
    setAction(nextAction);
    setIsConfirming(true);
  }

  function confirmAction() {
    changeSubscription.mutate(action, {
      onSuccess: () => {
        setIsConfirming(false);
        if (action === 'replace') {
          showSuccessToast(t('replace.done'));
        }
      },
    });
  }

  return (
    <>
      {url === null ? (
        <Notice tone="blue" icon="link-variant" message={t('link.hidden')} />
      ) : (
        <>
          <Button
            label={t('link.subscribe')}
            icon="calendar-plus"
            onPress={() =>
              void linkOpener
                .openInOtherApp(url.replace(/^https?:/, 'webcal:'))
                .catch(() => Toast.error(t('link.subscribeFailed')))
            }
          />
          <Button
            label={t('link.share')}
            icon="share-variant-outline"
            variant="secondary"
            onPress={() =>
              void shareSheet.shareText(url).catch(() => Toast.error(t('link.shareFailed')))
            }
          />
          <Text variant="caption" color="textMuted" className="px-1">
            {t('link.shareHint')}
          </Text>
        </>
      )}
      <ListGroup>
        <ListRow
          title={t('replace.row')}
          subtitle={t(isOnline ? 'replace.description' : 'needsConnection')}
          leading={<IconTile name="autorenew" />}
          onPress={isOnline ? () => openConfirmation('replace') : undefined}
        />
        <ListRow
          title={t('disable.row')}
          subtitle={isOnline ? undefined : t('needsConnection')}
          leading={<IconTile name="link-variant-off" tone="danger" />}
          isDestructive
          onPress={isOnline ? () => openConfirmation('disable') : undefined}
        />
      </ListGroup>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t(`${action}.title`)}
        message={t(`${action}.message`)}
        confirmLabel={t(`${action}.confirm`)}
        isDestructive
        isBusy={changeSubscription.isPending}
        error={changeSubscription.error}
        onConfirm={confirmAction}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
