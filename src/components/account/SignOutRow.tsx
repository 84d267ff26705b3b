import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentMessageCount } from '../../hooks/useOutbox';
import { useSignOut } from '../../hooks/useSignOut';
import { ConfirmSheet } from '../feedback/ConfirmSheet';
import { IconTile } from '../icons/IconTile';
import { ListRow } from '../lists/ListRow';

export function SignOutRow({ subtitle }: { subtitle?: string }) {
  const { t } = useTranslation('messages', { keyPrefix: 'signOut' });
  const signOut = useSignOut();
  const unsentCount = useUnsentMessageCount();
  const hasUnsentMessages = unsentCount > 0;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        title={t('action')}
        subtitle={subtitle}
        leading={<IconTile name="logout" />}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive={hasUnsentMessages}
        title={t('title')}
        message={hasUnsentMessages ? t('unsent', { count: unsentCount }) : t('message')}
        confirmLabel={t(hasUnsentMessages ? 'confirmUnsent' : 'action')}
        cancelLabel={t('cancel')}
        onConfirm={signOut}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
