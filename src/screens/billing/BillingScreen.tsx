import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AmountHero } from '../../components/billing/AmountHero';
import { BillingHistory } from '../../components/billing/BillingHistory';
import { OverdueBanner } from '../../components/billing/OverdueBanner';
import { PendingPaymentNotice } from '../../components/billing/PendingPaymentNotice';
import { ReceptionNotice } from '../../components/billing/ReceptionNotice';
import { SavedCardSection } from '../../components/billing/SavedCardSection';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useBillingOverview } from '../../hooks/useBilling';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useInvalidate } from '../../hooks/useInvalidate';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { isZeroAmount } from '../../utils/money';

export function BillingScreen() {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const { formatMoney } = useCentreFormat();
  const overviewQuery = useBillingOverview();
  const invalidate = useInvalidate();
  const pullToRefresh = usePullToRefresh(() => invalidate('billing'));

  return (
    <Screen
      pullToRefresh={pullToRefresh}
      header={<StackHeader title={t('title')} updatedAt={overviewQuery.dataUpdatedAt} />}
    >
      <QueryContent
        query={overviewQuery}
        skeleton={<Skeleton blockHeights={[112, 132, 48, 220]} />}
      >
        {({ balanceDue, overdueAmount, overdueSince, pendingPayments, checkout }) => (
          <>
            <AmountHero
              label={t('balance.title')}
              amount={balanceDue}
              description={t(isZeroAmount(balanceDue) ? 'balance.settled' : 'balance.unpaid')}
            />
            {overdueSince !== null && <OverdueBanner amount={overdueAmount} />}
            {pendingPayments.map(({ id, amount, description }) => (
              <PendingPaymentNotice
                key={id}
                message={`${formatMoney(amount)} · ${description}`}
                onView={() => navigation.navigate('Payment', { paymentId: id })}
              />
            ))}
            {checkout.method === 'reception' ? (
              <ReceptionNotice />
            ) : (
              <SavedCardSection card={checkout.card} />
            )}
            <BillingHistory />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
