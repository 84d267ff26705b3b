import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

/** The bottom padding with which a list's last row can scroll clear of the button. */
export const BOOK_BUTTON_CLEARANCE = 84;

/** Large text omits the label, which would cover half of the list's width. */
export function BookButton() {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="button"
      aria-label={t('bookClass')}
      onPress={() => navigation.navigate('BookClass')}
      className="absolute bottom-4 right-4 min-h-[52px] flex-row items-center gap-2 rounded-full bg-primary px-[15px] shadow-md active:bg-primaryPressed"
    >
      <Icon name="plus" color="onPrimary" />
      {!isLargeText && (
        <Text variant="itemTitle" color="onPrimary" className="pr-1">
          {t('book')}
        </Text>
      )}
    </Pressable>
  );
}
