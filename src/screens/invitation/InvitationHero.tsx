import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/layout/HeroCard';
import { Text } from '../../components/text/Text';
import type { Schema } from '../../services/apiTypes';

export function InvitationHero({ invitation }: { invitation: Schema<'InvitationPreview'> }) {
  const { t } = useTranslation('invitation');
  const { role, centre, holderFirstName, studentNames } = invitation;
  const earlierNames = studentNames.slice(0, -1).join(', ');
  return (
    <HeroCard>
      <Text variant="captionStrong" color="onHeroMuted">
        {centre.name}
      </Text>
      <Text variant="stepTitle" color="onHero" role="heading">
        {t(`heading.${role}`, { holder: holderFirstName })}
      </Text>
      {studentNames.length > 0 && (
        <Text color="onHeroMuted">
          {t('students', {
            count: studentNames.length,
            earlierNames,
            finalName: studentNames.at(-1),
          })}
        </Text>
      )}
    </HeroCard>
  );
}
