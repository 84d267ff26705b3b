import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../buttons/Button';

/** `getEmail` is read on the tap, so that the next screen starts with what has been typed. */
export function ForgotPasswordLink({ getEmail }: { getEmail: () => string }) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  return (
    <View className="-mr-4 -mt-2 items-end">
      <Button
        isCompact
        variant="plain"
        label={t('signIn.forgot')}
        onPress={() => navigation.navigate('ForgotPassword', { email: getEmail() })}
      />
    </View>
  );
}
