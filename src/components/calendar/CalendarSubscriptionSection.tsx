import { useTranslation } from 'react-i18next';
import { useChangeCalendarSubscription } from '../../hooks/useCalendarSubscription';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Schema } from '../../services/apiTypes';
import { Button } from '../buttons/Button';
import { ErrorNotice } from '../feedback/ErrorNotice';
import { HeroCard } from '../layout/HeroCard';
import { Text } from '../text/Text';
import { CalendarLinkActions } from './CalendarLinkActions';

export function CalendarSubscriptionSection({ isEnabled, url }: Schema<'CalendarSubscription'>) {
  const { t } = useTranslation('calendar');
  const isOnline = useIsOnline();
  const changeSubscription = useChangeCalendarSubscription();
  const state = isEnabled ? 'enabled' : 'disabled';

  return (
    <>
      <HeroCard>
        <Text variant="section" color="onHero" role="heading">
          {t(`${state}.title`)}
        </Text>
        <Text color="onHeroMuted">{t(`${state}.message`)}</Text>
      </HeroCard>
      {isEnabled ? (
        <CalendarLinkActions url={url} />
      ) : (
        <>
          <ErrorNotice error={changeSubscription.error} />
          <Button
            label={t('enable')}
            icon="link-variant"
            isBusy={changeSubscription.isPending}
            isDisabled={!isOnline}
            onPress={() => changeSubscription.mutate('enable')}
          />
        </>
      )}
      <Text variant="caption" color="textMuted" className="px-1">
        {t(isEnabled || isOnline ? 'privacyNote' : 'offline')}
      </Text>
    </>
  );
}
