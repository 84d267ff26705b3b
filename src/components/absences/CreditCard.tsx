import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCentreFormat } from '../../hooks/useCentreFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Schema } from '../../services/apiTypes';
import { formatDate } from '../../utils/dates';
import { formatClassName } from '../../utils/formatClassName';
import { Button } from '../buttons/Button';
import { Pill } from '../feedback/Pill';
import { Icon } from '../icons/Icon';
import { StudentAvatar } from '../students/StudentAvatar';
import { Text } from '../text/Text';

interface CreditCardProps {
  credit: Schema<'Credit'>;
  isBookingDisabled: boolean;
  onBook: () => void;
}

export function CreditCard({ credit, isBookingDisabled, onBook }: CreditCardProps) {
  const { t } = useTranslation('absences');
  const { formatLocalDate } = useCentreFormat();
  const isLargeText = useIsLargeText();
  const { status, student, missedSession, makeup } = credit;
  const isExpired = status === 'expired';
  const expiryDate = formatDate(credit.expiresOn, isLargeText ? 'short' : 'long');
  const leading = isExpired ? (
    <View className="h-10 w-10 items-center justify-center">
      <Icon name="timer-sand-complete" size={26} />
    </View>
  ) : (
    <StudentAvatar student={student} size={40} />
  );

  return (
    <View
      className={clsx(
        'gap-3 rounded-card border p-4',
        isExpired ? 'border-dashed border-borderStrong' : 'border-surface bg-surface',
      )}
    >
      <View accessible className="flex-row gap-3">
        {!isLargeText && leading}
        <View className="flex-1 gap-0.5">
          <Text variant="itemTitle" color={isExpired ? 'textMuted' : 'text'}>
            {formatClassName(credit.programName, credit.levelName)}
          </Text>
          <Text variant="caption" color="textMuted" className={isExpired ? undefined : 'mb-1.5'}>
            {t(missedSession.isCancelled ? 'credits.cancelled' : 'credits.missed', {
              name: student.firstName,
              date: formatLocalDate(missedSession.startsAt, 'weekdayShort'),
            })}
          </Text>
          {status === 'available' && (
            <View className="flex-row flex-wrap gap-1.5">
              <Pill tone="success" label={t('credits.validUntil', { date: expiryDate })} />
              {credit.hasSpotAlert && <Pill tone="blue" label={t('alert.pill')} />}
            </View>
          )}
          {makeup && (
            <Pill
              tone="primary"
              label={t('credits.usedOn', {
                date: formatLocalDate(makeup.startsAt, 'weekdayShort'),
              })}
            />
          )}
          {isExpired && (
            <Text variant="captionStrong" color="textMuted">
              {t('credits.expiredOn', { date: expiryDate })}
            </Text>
          )}
        </View>
      </View>
      {status === 'available' && (
        <Button
          isCompact
          variant="secondary"
          label={t('makeup.action')}
          accessibleName={t('makeup.actionFor', {
            name: student.firstName,
            program: credit.programName,
          })}
          isDisabled={isBookingDisabled}
          onPress={onBook}
        />
      )}
    </View>
  );
}
