import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { IconIllustration } from '../illustrations/IconIllustration';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

export function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        illustration={<IconIllustration icon="lifebuoy" />}
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.action'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
