import { useTranslation } from 'react-i18next';
import { EmptyState } from '../feedback/EmptyState';
import { Notice } from '../feedback/Notice';
import { IconIllustration } from '../illustrations/IconIllustration';

export function JoinOffer({ centreName }: { centreName: string }) {
  const { t } = useTranslation('connect');
  return (
    <>
      <EmptyState
        illustration={<IconIllustration icon="map-marker-plus-outline" />}
        title={t('join.title', { centre: centreName })}
        message={t('join.message')}
      />
      <Notice tone="blue" icon="information-outline" message={t('join.existingMember')} />
    </>
  );
}
