import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBillingOverview } from '../../hooks/useBilling';
import { useCredits } from '../../hooks/useCredits';
import { useRelatives } from '../../hooks/useRelatives';
import { useStudents } from '../../hooks/useStudents';
import { formatCard } from '../../utils/payments';
import { OverdueBanner } from '../billing/OverdueBanner';
import { IconTile } from '../icons/IconTile';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';

/** For holders only: the server refuses these queries to a relative. */
export function FamilyGroup() {
  const { t } = useTranslation(['account', 'relatives']);
  const navigation = useNavigation();
  const { data: students } = useStudents();
  const { data: billing } = useBillingOverview();
  const { data: relatives = [] } = useRelatives();
  const { data: credits = [] } = useCredits();
  const availableCreditCount = credits.filter(({ status }) => status === 'available').length;
  const invitedCount = relatives.filter(({ status }) => status === 'invited').length;
  const relativeCountLabel = relatives.length > 0 ? String(relatives.length) : undefined;
  const card = billing?.checkout.card;
  return (
    <>
      {billing?.overdueSince && <OverdueBanner amount={billing.overdueAmount} />}
      <ListGroup title={t('groups.family')}>
        <ListRow
          title={t('rows.students')}
          value={students?.length ? String(students.length) : undefined}
          leading={<IconTile name="human-child" tone="violet" />}
          onPress={() => navigation.navigate('Students')}
        />
        <ListRow
          title={t('rows.relatives')}
          value={
            invitedCount > 0
              ? t('relatives:list.invitedCount', { count: invitedCount })
              : relativeCountLabel
          }
          leading={<IconTile name="account-heart-outline" tone="pink" />}
          onPress={() => navigation.navigate('Relatives')}
        />
        <ListRow
          title={t('rows.credits')}
          value={availableCreditCount > 0 ? String(availableCreditCount) : undefined}
          leading={<IconTile name="ticket-confirmation-outline" tone="success" />}
          onPress={() => navigation.navigate('Credits')}
        />
        <ListRow
          title={t('rows.billing')}
          value={card ? formatCard(card) : undefined}
          leading={<IconTile name="credit-card-outline" tone="blue" />}
          onPress={() => navigation.navigate('Billing')}
        />
      </ListGroup>
    </>
  );
}
