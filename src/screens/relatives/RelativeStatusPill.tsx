import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/feedback/Pill';
import type { Schema } from '../../services/apiTypes';

const TONE_BY_STATUS = { invited: 'warning', expired: undefined, active: 'success' } as const;

export function RelativeStatusPill({ status }: Pick<Schema<'Relative'>, 'status'>) {
  const { t } = useTranslation('relatives');
  return <Pill label={t(`status.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
