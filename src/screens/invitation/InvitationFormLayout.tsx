import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitFooter } from '../../components/buttons/SubmitFooter';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Text } from '../../components/text/Text';
import type { useAcceptInvitation } from '../../hooks/useInvitation';
import type { Schema } from '../../services/apiTypes';
import { InvitationHero } from './InvitationHero';

export interface InvitationFormProps {
  invitation: Schema<'InvitationPreview'>;
  acceptInvitation: ReturnType<typeof useAcceptInvitation>;
}

export function InvitationFormLayout({
  invitation,
  acceptInvitation,
  onSubmit,
  children,
}: PropsWithChildren<InvitationFormProps & { onSubmit: () => void }>) {
  const { t } = useTranslation('invitation');
  const method = invitation.acceptanceMethod;
  return (
    <Screen
      header={<StackHeader title={t('title')} />}
      footer={
        <SubmitFooter
          label={t(`${method}.submit`)}
          isBusy={acceptInvitation.isPending}
          error={acceptInvitation.error}
          onSubmit={onSubmit}
        />
      }
    >
      <InvitationHero invitation={invitation} />
      <Text color="textMuted">{t(`${method}.intro`)}</Text>
      {children}
    </Screen>
  );
}
