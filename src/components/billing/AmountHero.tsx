import { useCentreFormat } from '../../hooks/useCentreFormat';
import { joinLastWords } from '../../utils/joinLastWords';
import { HeroCard } from '../layout/HeroCard';
import { Text } from '../text/Text';

interface AmountHeroProps {
  label: string;
  amount: string;
  description: string;
}

export function AmountHero({ label, amount, description }: AmountHeroProps) {
  const { formatMoney } = useCentreFormat();
  return (
    <HeroCard>
      <Text variant="captionStrong" color="onHeroMuted">
        {label}
      </Text>
      {/* An amount that is wider than the card shrinks, where it would wrap between digits. */}
      <Text variant="price" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(amount)}
      </Text>
      <Text color="onHeroMuted">{joinLastWords(description)}</Text>
    </HeroCard>
  );
}
