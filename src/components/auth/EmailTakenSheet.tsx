import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatEmail } from '../../utils/lineBreaks';
import { Button } from '../buttons/Button';
import { Sheet } from '../layout/Sheet';
import { Text } from '../text/Text';

interface EmailTakenSheetProps {
  isVisible: boolean;
  email: string;
  onClose: () => void;
}

export function EmailTakenSheet({ isVisible, email, onClose }: EmailTakenSheetProps) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();

  const openSignIn = () => {
    onClose();
    navigation.navigate('SignIn', { email }, { pop: true });
  };
  const openForgotPassword = () => {
    openSignIn();
    navigation.navigate('ForgotPassword', { email });
  };

  return (
    <Sheet isVisible={isVisible} title={t('register.takenTitle')} onClose={onClose}>
      <Text color="textMuted" className="mb-2">
        {t('register.takenMessage', { email: formatEmail(email) })}
      </Text>
      <Button label={t('signIn.submit')} onPress={openSignIn} />
      <Button
        variant="secondary"
        label={t('register.resetPassword')}
        onPress={openForgotPassword}
      />
      <Button variant="plain" label={t('register.useAnotherEmail')} onPress={onClose} />
    </Sheet>
  );
}
