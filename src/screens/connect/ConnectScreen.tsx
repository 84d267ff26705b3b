import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { IconTile } from '../../components/icons/IconTile';
import { Field } from '../../components/inputs/Field';
import { TextInput } from '../../components/inputs/TextInput';
import { HeroCard } from '../../components/layout/HeroCard';
import { Screen } from '../../components/layout/Screen';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/text/Text';
import { MIN_SEARCH_LENGTH, useCentreSearch } from '../../hooks/useCentres';

export function ConnectScreen() {
  const { t } = useTranslation('connect');
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim();
  const centresQuery = useCentreSearch(search);

  return (
    <Screen>
      <HeroCard>
        <Text variant="screenTitle" color="onHero" role="heading">
          {t('title')}
        </Text>
      </HeroCard>
      <Field label={t('searchLabel')}>
        <TextInput
          aria-label={t('searchLabel')}
          className="flex-1 px-4 py-3"
          value={searchText}
          onChangeText={setSearchText}
        />
      </Field>
      {search.length >= MIN_SEARCH_LENGTH && (
        <QueryContent query={centresQuery} skeleton={<Skeleton blockHeights={[168]} />}>
          {(centres) => (
            <ListGroup>
              {centres.map((centre) => (
                <ListRow
                  key={centre.id}
                  title={centre.name}
                  subtitle={centre.town}
                  leading={<IconTile name="map-marker-outline" />}
                />
              ))}
            </ListGroup>
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
