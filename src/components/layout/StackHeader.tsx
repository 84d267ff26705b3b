import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../buttons/IconButton';
import { OfflineStrip } from '../feedback/OfflineStrip';
import { Text } from '../text/Text';

interface StackHeaderProps {
  title: string;
  trailing?: ReactNode;
  /** `dataUpdatedAt` of the screen's query. Without it, no offline strip is shown. */
  updatedAt?: number;
}

export function StackHeader({ title, trailing, updatedAt }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canGoBack = navigation.canGoBack();
  return (
    <>
      <View
        className={clsx('min-h-14 flex-row items-center gap-1 pr-4', canGoBack ? 'pl-1' : 'pl-4')}
      >
        {canGoBack && (
          <IconButton
            icon="chevron-left"
            size={30}
            label={t('back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <Text variant="section" role="heading" className="flex-1 py-2">
          {title}
        </Text>
        {trailing && <View className="py-2">{trailing}</View>}
      </View>
      {updatedAt !== undefined && <OfflineStrip updatedAt={updatedAt} />}
    </>
  );
}
