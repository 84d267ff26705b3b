import { useTranslation } from 'react-i18next';
import { MIN_SEARCH_LENGTH, useCentreSearch } from '../../hooks/useCentres';
import { useScreenReaderAnnouncement } from '../../hooks/useScreenReaderAnnouncement';
import type { Schema } from '../../services/apiTypes';
import { getErrorMessage } from '../../services/getErrorMessage';
import { Button } from '../buttons/Button';
import { Notice } from '../feedback/Notice';
import { Skeleton } from '../feedback/Skeleton';
import { IconTile } from '../icons/IconTile';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { Text } from '../text/Text';
import { HighlightedName } from './HighlightedName';

interface CentreResultsProps {
  search: string;
  onSelect: (centre: Schema<'Centre'>) => void;
}

/** Its empty and error states are compact, so that they fit above the keyboard. */
export function CentreResults({ search, onSelect }: CentreResultsProps) {
  const { t } = useTranslation(['connect', 'common']);
  const {
    data: centres,
    error,
    isSuccess,
    isPlaceholderData,
    isFetching,
    refetch,
  } = useCentreSearch(search);
  useScreenReaderAnnouncement(
    isSuccess && !isPlaceholderData
      ? t('search.resultCount', { count: centres.length })
      : undefined,
  );

  if (search.length < MIN_SEARCH_LENGTH) {
    return (
      <Text variant="caption" color="textMuted" className="px-1">
        {t('search.hint', { count: MIN_SEARCH_LENGTH })}
      </Text>
    );
  }
  if (!centres && error) {
    return (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        message={getErrorMessage(error)}
        action={
          <Button isCompact label={t('common:retry')} isBusy={isFetching} onPress={refetch} />
        }
      />
    );
  }
  if (!centres) {
    return <Skeleton blockHeights={[120]} />;
  }
  return (
    <ListGroup>
      {centres.length === 0 && (
        <ListRow
          title={t('search.emptyTitle', { search })}
          subtitle={t('search.emptyMessage')}
          leading={<IconTile name="map-search-outline" tone="amber" />}
        />
      )}
      {centres.map((centre) => (
        <ListRow
          key={centre.id}
          title={<HighlightedName name={centre.name} search={search} />}
          subtitle={centre.town}
          leading={<IconTile name="map-marker-outline" />}
          onPress={() => onSelect(centre)}
        />
      ))}
    </ListGroup>
  );
}
