import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { EmailConfirmationCard } from '../../components/auth/EmailConfirmationCard';
import { PersonalDetailsFields } from '../../components/auth/PersonalDetailsFields';
import { SubmitFooter } from '../../components/buttons/SubmitFooter';
import { DiscardGuard } from '../../components/feedback/DiscardGuard';
import { showSuccessToast } from '../../components/feedback/toasts';
import { IconTile } from '../../components/icons/IconTile';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useUpdatePersonalDetails } from '../../hooks/useProfile';
import { useMembership } from '../../providers/MembershipContext';
import { personalDetailsSchema } from '../../utils/authSchemas';
import { formatEmail } from '../../utils/lineBreaks';

export function PersonalDetailsScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  const { firstName, lastName, phone, email } = useMembership().user;
  const form = useForm({
    resolver: zodResolver(personalDetailsSchema),
    defaultValues: { firstName, lastName, phone },
  });
  const updateDetails = useUpdatePersonalDetails();

  const submitForm = form.handleSubmit((values) =>
    updateDetails.mutate(values, {
      onSuccess: () => {
        Keyboard.dismiss();
        form.reset(values);
        showSuccessToast(t('details.success'));
      },
    }),
  );

  return (
    <Screen
      header={<StackHeader title={t('details.title')} />}
      footer={
        <SubmitFooter
          label={t('common:save')}
          isBusy={updateDetails.isPending}
          error={updateDetails.error}
          onSubmit={submitForm}
        />
      }
    >
      <EmailConfirmationCard />
      <FormProvider {...form}>
        <PersonalDetailsFields />
      </FormProvider>
      <ListGroup title={t('details.signInGroup')}>
        <ListRow
          title={t('changeEmail.title')}
          subtitle={formatEmail(email)}
          leading={<IconTile name="email-outline" tone="blue" />}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <ListRow
          title={t('changePassword.title')}
          leading={<IconTile name="lock-outline" tone="violet" />}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListGroup>
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty} />
    </Screen>
  );
}
