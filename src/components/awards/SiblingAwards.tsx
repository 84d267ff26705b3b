import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../services/apiTypes';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { Medal } from './Medal';

interface SiblingAwardsProps {
  awards: Schema<'Award'>[];
  selectedStudentId: string;
}

/** The newest unseen award of each other student, which the tab's badge counts too. */
export function SiblingAwards({ awards, selectedStudentId }: SiblingAwardsProps) {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const unseenAwards = awards.filter(
    ({ seen, student }) => !seen && student.id !== selectedStudentId,
  );
  const newestAwards = unseenAwards.filter(
    (award) => unseenAwards.find(({ student }) => student.id === award.student.id) === award,
  );
  if (newestAwards.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {newestAwards.map((award) => (
        <ListRow
          key={award.id}
          title={t('awards.siblingAward', { name: award.student.firstName })}
          leading={<Medal kind={award.kind} size={36} />}
          onPress={() => navigation.navigate('AwardDetail', { awardId: award.id })}
        />
      ))}
    </ListGroup>
  );
}
