import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useMembership } from '../../providers/MembershipContext';
import type { Schema } from '../../services/apiTypes';
import { IconTile } from '../icons/IconTile';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { CountCard } from './CountCard';

/** Two cards side by side, or list rows for a single count and for large text. */
export function HomeCounts({ home }: { home: Schema<'Home'> }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { isHolder } = useMembership();
  const isLargeText = useIsLargeText();
  const studentId = home.unseenAwardStudentId;

  const messages = {
    countLabel: t('messages.count', { count: home.unreadMessageCount }),
    noun: t('messages.noun', { count: home.unreadMessageCount }),
    leading: <IconTile name="chat-outline" tone="blue" />,
    onPress: () => navigation.navigate('Tabs', { screen: 'Messages' }),
  };
  const awards = {
    countLabel: t('awards.count', { count: home.unseenAwardCount }),
    noun: t('awards.noun', { count: home.unseenAwardCount }),
    leading: <IconTile name="star-outline" tone="amber" />,
    onPress: () =>
      navigation.navigate('Tabs', {
        screen: 'Progress',
        params: studentId ? { studentId } : undefined,
      }),
  };

  if (isHolder && !isLargeText) {
    return (
      <View className="flex-row flex-wrap gap-3">
        <CountCard {...messages} />
        <CountCard {...awards} />
      </View>
    );
  }
  return (
    <ListGroup>
      {(isHolder ? [messages, awards] : [awards]).map(({ countLabel, noun, ...rowProps }) => (
        <ListRow key={noun} title={`${countLabel} ${noun}`} {...rowProps} />
      ))}
    </ListGroup>
  );
}
