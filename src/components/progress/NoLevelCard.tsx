import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMembership } from '../../providers/MembershipContext';
import type { Schema } from '../../services/apiTypes';
import { EmptyState } from '../feedback/EmptyState';
import { IconIllustration } from '../illustrations/IconIllustration';

export function NoLevelCard({ student }: { student: Schema<'Student'> }) {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const { isHolder } = useMembership();
  const action = {
    label: t('noLevel.action'),
    onPress: () => navigation.navigate('BookProgram', { student }),
  };
  return (
    <View className="rounded-card bg-surface">
      <EmptyState
        illustration={<IconIllustration icon="flag-outline" />}
        title={t('noLevel.title', { name: student.firstName })}
        message={t(isHolder ? 'noLevel.holderMessage' : 'noLevel.relativeMessage')}
        action={isHolder ? action : undefined}
      />
    </View>
  );
}
