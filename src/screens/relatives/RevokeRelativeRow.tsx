import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LongWordScaleLimit } from '../../components/account/LongWordScaleLimit';
import { ConfirmSheet } from '../../components/feedback/ConfirmSheet';
import { showSuccessToast } from '../../components/feedback/toasts';
import { IconTile } from '../../components/icons/IconTile';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useRevokeRelative } from '../../hooks/useRelatives';
import type { Schema } from '../../services/apiTypes';
import { getRelativeName } from './getRelativeName';

interface RevokeRelativeRowProps {
  relative: Schema<'Relative'>;
  onRevoked: () => void;
}

export function RevokeRelativeRow({ relative, onRevoked }: RevokeRelativeRowProps) {
  const { t } = useTranslation('relatives');
  const [isConfirming, setIsConfirming] = useState(false);
  const revokeRelative = useRevokeRelative(relative.id);
  const name = getRelativeName(relative);
  const context = relative.status === 'active' ? undefined : 'invited';

  const handleSuccess = () => {
    setIsConfirming(false);
    showSuccessToast(t('revoke.success', { name, context }));
    onRevoked();
  };

  return (
    <>
      <View className="mt-3">
        <ListGroup>
          <ListRow
            isDestructive
            title={t('revoke.action', { context })}
            leading={<IconTile name="account-remove-outline" tone="danger" />}
            onPress={() => setIsConfirming(true)}
          />
        </ListGroup>
      </View>
      <LongWordScaleLimit text={name}>
        <ConfirmSheet
          isDestructive
          isVisible={isConfirming}
          title={t('revoke.title', { context })}
          message={
            relative.status === 'expired'
              ? t('revoke.expiredMessage', { name })
              : t('revoke.message', { name, context })
          }
          confirmLabel={t('revoke.action', { context })}
          cancelLabel={t('revoke.keep', { context })}
          isBusy={revokeRelative.isPending}
          error={revokeRelative.error}
          onConfirm={() => revokeRelative.mutate(undefined, { onSuccess: handleSuccess })}
          onCancel={() => setIsConfirming(false)}
        />
      </LongWordScaleLimit>
    </>
  );
}
