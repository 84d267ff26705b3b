import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMembership } from '../../providers/MembershipContext';
import { EmptyState } from '../feedback/EmptyState';
import { IconIllustration } from '../illustrations/IconIllustration';

export function NoLevelCard({ studentName }: { studentName: string }) {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const { isHolder } = useMembership();
  const action = { label: t('noLevel.action'), onPress: () => navigation.navigate('BookClass') };
  return (
    <View className="rounded-card bg-surface">
      <EmptyState
        illustration={<IconIllustration icon="flag-outline" />}
        title={t('noLevel.title', { name: studentName })}
        message={t(isHolder ? 'noLevel.holderMessage' : 'noLevel.relativeMessage')}
        action={isHolder ? action : undefined}
      />
    </View>
  );
}
