import { useTranslation } from 'react-i18next';
import licences from '../../../assets/licences.json';
import { DisclosureRow } from '../../components/help/DisclosureRow';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { Text } from '../../components/text/Text';
import { formatPackageName } from '../../utils/lineBreaks';

export function LicencesScreen() {
  const { t } = useTranslation('help');
  return (
    <Screen header={<StackHeader title={t('licences.title')} />}>
      <Text color="textMuted">{t('licences.introduction')}</Text>
      <ListGroup>
        {licences.packages.map(({ name, licence, paragraphIndexes }) => (
          <DisclosureRow
            key={name}
            title={formatPackageName(name)}
            subtitle={licence}
            body={paragraphIndexes.map((index) => licences.paragraphs[index]).join('\n\n')}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
