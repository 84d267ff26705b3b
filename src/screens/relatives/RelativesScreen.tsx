import { useTranslation } from 'react-i18next';
import { PersonRow } from '../../components/account/PersonRow';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { OfflineCaption } from '../../components/feedback/OfflineCaption';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { Text } from '../../components/text/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useRelatives } from '../../hooks/useRelatives';
import { useStudents } from '../../hooks/useStudents';
import type { MemberScreenProps } from '../../routes/paramLists';
import type { Schema } from '../../services/apiTypes';
import { getRelativeName } from './getRelativeName';

export function RelativesScreen({ navigation }: MemberScreenProps<'Relatives'>) {
  const { t } = useTranslation('relatives');
  const isOnline = useIsOnline();
  const query = useRelatives();
  const { data: students = [] } = useStudents();
  const pullToRefresh = usePullToRefresh(query.refetch);

  const describeRelative = ({ status, studentIds }: Schema<'Relative'>) => {
    const names = students
      .filter(({ id }) => studentIds.includes(id))
      .map(({ firstName }) => firstName);
    return [t(`status.${status}`), names.join(', ')].filter(Boolean).join(' · ');
  };

  return (
    <Screen
      header={<StackHeader title={t('list.title')} updatedAt={query.dataUpdatedAt} />}
      footer={
        query.data && (
          <>
            {!isOnline && <OfflineCaption message={t('list.offline')} />}
            <Button
              isDisabled={!isOnline}
              icon="plus"
              label={t('list.invite')}
              onPress={() => navigation.navigate('InviteRelative')}
            />
          </>
        )
      }
      pullToRefresh={pullToRefresh}
    >
      <QueryContent query={query} skeleton={<Skeleton blockHeights={[42, 128]} />}>
        {(relatives) =>
          relatives.length === 0 ? (
            <EmptyState
              illustration={<IconIllustration icon="account-heart-outline" tone="pink" />}
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
            />
          ) : (
            <>
              <Text color="textMuted">{t('list.intro')}</Text>
              <ListGroup>
                {relatives.map((relative) => (
                  <PersonRow
                    key={relative.id}
                    name={getRelativeName(relative)}
                    subtitle={describeRelative(relative)}
                    tone={relative.status === 'active' ? 'pink' : 'amber'}
                    onPress={() =>
                      navigation.navigate('RelativeDetail', { relativeId: relative.id })
                    }
                  />
                ))}
              </ListGroup>
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
