import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Schema } from '../../services/apiTypes';
import { Icon } from '../icons/Icon';
import { Logo } from '../illustrations/Logo';
import { HeroCard } from '../layout/HeroCard';
import { Text } from '../text/Text';

interface CentreHeroProps {
  centre: Schema<'Centre'>;
  onChange: () => void;
}

export function CentreHero({ centre, onChange }: CentreHeroProps) {
  const { t } = useTranslation('auth');
  const isLargeText = useIsLargeText();
  return (
    <HeroCard>
      <View className="mb-3 flex-row items-center justify-between gap-3">
        {!isLargeText && <Logo size={40} />}
        <Pressable
          role="button"
          hitSlop={8}
          className="min-h-10 shrink flex-row items-center gap-1.5 active:opacity-60"
          onPress={onChange}
        >
          <Icon name="swap-horizontal" color="onHeroMuted" size={20} />
          <Text variant="bodyStrong" color="onHero" className="shrink">
            {t('signIn.changeCentre')}
          </Text>
        </Pressable>
      </View>
      <Text variant="stepTitle" color="onHero">
        {centre.name}
      </Text>
      <Text color="onHeroMuted">{centre.town}</Text>
    </HeroCard>
  );
}
