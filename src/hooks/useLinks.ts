import { useTranslation } from 'react-i18next';
import { Toast } from 'toastify-react-native';
import { useServices } from '../providers/ServicesContext';

/** Opens links, and shows a toast when the device has no app for one, as a tablet has no dialler. */
export function useLinks() {
  const { t } = useTranslation('help');
  const { linkOpener } = useServices();
  return {
    callPhone: (phone: string) =>
      void linkOpener
        .openInOtherApp(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`)
        .catch(() => Toast.error(t('linkFailed.phone', { phone }))),
    composeEmail: (email: string, subject = '', body = '') =>
      void linkOpener
        .openInOtherApp(
          `mailto:${email}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`,
        )
        .catch(() => Toast.error(t('linkFailed.email', { email }))),
    openPaymentPage: (url: string) =>
      void linkOpener.openPaymentPage(url).catch(() => Toast.error(t('linkFailed.webPage'))),
    openWebPage: (url: string) =>
      void linkOpener.openWebPage(url).catch(() => Toast.error(t('linkFailed.webPage'))),
  };
}
