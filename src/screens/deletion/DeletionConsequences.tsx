import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/icons/IconTile';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { PageTitle } from '../../components/text/PageTitle';
import { useMembership } from '../../providers/MembershipContext';

export function DeletionConsequences({ withdrawalDays }: { withdrawalDays: number }) {
  const { t } = useTranslation('deletion', { keyPrefix: 'holder' });
  const { centre } = useMembership();
  return (
    <>
      <PageTitle
        title={t('heading')}
        subtitle={t('intro', { count: withdrawalDays, centre: centre.name })}
      />
      <ListGroup>
        <ListRow
          title={t('lessons')}
          subtitle={t('lessonsDetail')}
          leading={<IconTile name="calendar-remove-outline" tone="danger" />}
        />
        <ListRow
          title={t('family')}
          subtitle={t('familyDetail')}
          leading={<IconTile name="delete-outline" tone="danger" />}
        />
        <ListRow
          title={t('relatives')}
          leading={<IconTile name="account-remove-outline" tone="danger" />}
        />
        <ListRow
          title={t('invoices')}
          subtitle={t('invoicesDetail')}
          leading={<IconTile name="receipt-text-outline" tone="blue" />}
        />
      </ListGroup>
    </>
  );
}
