import { useTranslation } from 'react-i18next';
import { useJoinCentre } from '../../hooks/useProfile';
import { SubmitFooter } from '../buttons/SubmitFooter';

export function JoinFooter({ centreId }: { centreId: string }) {
  const { t } = useTranslation('connect');
  const joinCentre = useJoinCentre();
  return (
    <SubmitFooter
      label={t('join.submit')}
      isBusy={joinCentre.isPending}
      error={joinCentre.error}
      onSubmit={() => joinCentre.mutate(centreId)}
    />
  );
}
