import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useScreenReaderAnnouncement } from '../../hooks/useScreenReaderAnnouncement';
import { Icon } from '../icons/Icon';
import { Chip } from '../inputs/Chip';
import type { StudentIdentity } from '../students/StudentAvatar';
import { SectionHeader } from '../text/SectionHeader';
import { Text } from '../text/Text';

interface AwayStudentsFieldProps {
  students: StudentIdentity[];
  selectedIds: string[];
  error: string | undefined;
  onChange: (studentIds: string[]) => void;
}

export function AwayStudentsField({
  students,
  selectedIds,
  error,
  onChange,
}: AwayStudentsFieldProps) {
  const { t } = useTranslation('away');
  useScreenReaderAnnouncement(error);
  return (
    <>
      <SectionHeader title={t('students')} />
      <View className="flex-row flex-wrap gap-2">
        {students.map(({ id, firstName }) => {
          const isSelected = selectedIds.includes(id);
          return (
            <Chip
              key={id}
              role="checkbox"
              label={firstName}
              isSelected={isSelected}
              leading={
                <Icon
                  name={isSelected ? 'check-circle' : 'circle-outline'}
                  color={isSelected ? 'onPrimary' : 'borderStrong'}
                  size={26}
                />
              }
              onPress={() =>
                onChange(
                  isSelected
                    ? selectedIds.filter((otherId) => otherId !== id)
                    : [...selectedIds, id],
                )
              }
            />
          );
        })}
      </View>
      {error !== undefined && (
        <Text variant="caption" color="danger">
          {error}
        </Text>
      )}
    </>
  );
}
