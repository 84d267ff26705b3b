import { useTranslation } from 'react-i18next';
import { useMembership } from '../../providers/MembershipContext';
import { ListGroup } from '../lists/ListGroup';
import { DisclosureRow } from './DisclosureRow';

const HOLDER_TOPICS = [
  'absence',
  'makeup',
  'level',
  'cancellation',
  'relatives',
  'offline',
] as const;
const RELATIVE_TOPICS = ['readOnly', 'missingStudent', 'offline'] as const;

export function QuestionsGroup() {
  const { t } = useTranslation('help');
  const { centre, membership, isHolder } = useMembership();
  const values = {
    cutoff: t('hourCount', { count: centre.absenceCutoffHours }),
    window: t('dayCount', { count: centre.makeupWindowDays }),
    holderName: membership.holderName,
  };
  return (
    <ListGroup title={t('questions.title')}>
      {(isHolder ? HOLDER_TOPICS : RELATIVE_TOPICS).map((topic) => (
        <DisclosureRow
          key={topic}
          title={t(`questions.${topic}.question`)}
          body={t(`questions.${topic}.answer`, values)}
        />
      ))}
    </ListGroup>
  );
}
