import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/buttons/Button';
import { SubmitFooter } from '../../components/buttons/SubmitFooter';
import { EmptyState } from '../../components/feedback/EmptyState';
import { IconIllustration } from '../../components/illustrations/IconIllustration';
import { inputPresets } from '../../components/inputs/inputPresets';
import { TextField } from '../../components/inputs/TextField';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { PageTitle } from '../../components/text/PageTitle';
import { useRequestPasswordReset } from '../../hooks/useAuth';
import { useScreenReaderAnnouncement } from '../../hooks/useScreenReaderAnnouncement';
import type { AuthScreenProps } from '../../routes/paramLists';
import { emailSchema } from '../../utils/fieldSchemas';
import { formatEmail } from '../../utils/lineBreaks';

const formSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({ navigation, route }: AuthScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation(['auth', 'common']);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const requestReset = useRequestPasswordReset();
  const submitForm = form.handleSubmit((values) => requestReset.mutate(values));
  const header = <StackHeader title={t('forgot.title')} />;
  useScreenReaderAnnouncement(requestReset.isSuccess ? t('forgot.sentTitle') : undefined);

  if (requestReset.isSuccess) {
    return (
      <Screen
        header={header}
        footer={
          <>
            <Button label={t('common:done')} onPress={navigation.goBack} />
            <Button variant="plain" label={t('forgot.sendAgain')} onPress={requestReset.reset} />
          </>
        }
      >
        <EmptyState
          illustration={<IconIllustration icon="email-fast-outline" />}
          title={t('forgot.sentTitle')}
          message={t('forgot.sentMessage', { email: formatEmail(requestReset.variables.email) })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <SubmitFooter
          label={t('forgot.submit')}
          isBusy={requestReset.isPending}
          error={requestReset.error}
          onSubmit={submitForm}
        />
      }
    >
      <PageTitle title={t('forgot.heading')} subtitle={t('forgot.subtitle')} />
      <TextField
        control={form.control}
        name="email"
        label={t('fields.email')}
        {...inputPresets.email}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
