import {onlineManager, useQueryClient} from '@tanstack/react-query';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {Column, EmptyState, Screen} from '../shared/ui';

export function CrashScreen({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation('auth');
  const queryClient = useQueryClient();

  function restart() {
    // Cached data may have caused the crash, but offline it is all there is.
    if (onlineManager.isOnline()) {
      queryClient.removeQueries();
    }
    resetErrorBoundary();
  }

  return (
    <Screen>
      <Column fill justify="center">
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{label: t('crash.restart'), onPress: restart}}
        />
      </Column>
    </Screen>
  );
}
