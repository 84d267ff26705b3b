import { useTranslation } from 'react-i18next';
import type { useJoinCentre } from '../../hooks/useProfile';
import { SubmitFooter } from '../buttons/SubmitFooter';

interface JoinFooterProps {
  centreId: string;
  /** The screen owns it, because a footer remounts when the window becomes short. */
  joinCentre: ReturnType<typeof useJoinCentre>;
}

export function JoinFooter({ centreId, joinCentre }: JoinFooterProps) {
  const { t } = useTranslation('connect');
  return (
    <SubmitFooter
      label={t('join.submit')}
      isBusy={joinCentre.isPending}
      error={joinCentre.error}
      onSubmit={() => joinCentre.mutate(centreId)}
    />
  );
}
