import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { QuestionsGroup } from '../../components/help/QuestionsGroup';
import { IconTile } from '../../components/icons/IconTile';
import { Logo } from '../../components/illustrations/Logo';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/text/Text';
import { useLinks } from '../../hooks/useLinks';
import { useMembership } from '../../providers/MembershipContext';
import { useServices } from '../../providers/ServicesContext';
import { formatEmail } from '../../utils/lineBreaks';

export function HelpScreen() {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  const { centre } = useMembership();
  const { apiUrl, appVersion } = useServices();
  const { callPhone, composeEmail, openWebPage } = useLinks();

  const reportProblem = () =>
    composeEmail(
      centre.email,
      t('report.subject'),
      t('report.body', { appVersion, system: `${Platform.OS} ${Platform.Version}` }),
    );

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <ListGroup title={centre.name}>
        <ListRow
          title={t('call')}
          subtitle={centre.phone}
          leading={<IconTile name="phone-outline" tone="success" />}
          onPress={() => callPhone(centre.phone)}
        />
        <ListRow
          title={t('email')}
          subtitle={formatEmail(centre.email)}
          leading={<IconTile name="email-outline" tone="blue" />}
          onPress={() => composeEmail(centre.email)}
        />
      </ListGroup>
      <QuestionsGroup />
      <ListGroup title={t('about')}>
        <ListRow
          title={t('report.title')}
          leading={<IconTile name="flag-outline" tone="amber" />}
          onPress={reportProblem}
        />
        <ListRow
          title={t('privacy')}
          leading={<IconTile name="shield-lock-outline" />}
          onPress={() => openWebPage(`${apiUrl}/privacy`)}
        />
        <ListRow
          title={t('licences.title')}
          leading={<IconTile name="script-text-outline" />}
          onPress={() => navigation.navigate('Licences')}
        />
      </ListGroup>
      <View className="items-center gap-2 py-4">
        <Logo size={48} />
        <Text variant="caption" color="textMuted">
          {t('version', { appVersion })}
        </Text>
      </View>
    </Screen>
  );
}
