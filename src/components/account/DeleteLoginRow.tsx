import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteLogin } from '../../hooks/useDeletion';
import { formatEmail } from '../../utils/lineBreaks';
import { ConfirmSheet } from '../feedback/ConfirmSheet';
import { IconTile } from '../icons/IconTile';
import { ListRow } from '../lists/ListRow';

/** For a user with no membership, who cannot reach Account. */
export function DeleteLoginRow({ email }: { email: string }) {
  const { t } = useTranslation('deletion', { keyPrefix: 'login' });
  const deleteLogin = useDeleteLogin();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        isDestructive
        title={t('action')}
        leading={<IconTile name="trash-can-outline" tone="danger" />}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('confirmTitle')}
        message={t('confirmMessage', { email: formatEmail(email) })}
        confirmLabel={t('confirm')}
        isBusy={deleteLogin.isPending}
        error={deleteLogin.error}
        onConfirm={() => deleteLogin.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
