import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/layout/HeroCard';
import { Text } from '../../components/text/Text';
import type { Schema } from '../../services/apiTypes';

export function InvitationHero({ invitation }: { invitation: Schema<'InvitationPreview'> }) {
  const { t } = useTranslation('invitation');
  const { role, centre, holderFirstName, studentNames } = invitation;
  return (
    <HeroCard>
      <Text variant="captionStrong" color="onHeroMuted">
        {centre.name}
      </Text>
      <Text variant="stepTitle" color="onHero" role="heading">
        {t(`heading.${role}`, { holder: holderFirstName })}
      </Text>
      {studentNames.length > 0 && (
        <Text color="onHeroMuted">{t('students', { names: studentNames.join(', ') })}</Text>
      )}
    </HeroCard>
  );
}
