import {useMutation, useQueryClient} from '@tanstack/react-query';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {useApi} from '../shared/api';
import {Button, Column, EmptyState, Screen} from '../shared/ui';

export function CrashScreen({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation('auth');
  const queryClient = useQueryClient();
  const api = useApi();
  // Cached data may have caused the crash, but it holds the downloaded quizzes.
  // It is removed only after a response shows that it can be fetched again.
  const {mutate: restart, isPending} = useMutation({
    mutationFn: () => api.get('/teams'),
    onSuccess: () => queryClient.removeQueries(),
    onSettled: () => resetErrorBoundary(),
  });

  return (
    <Screen>
      <Column fill justify="center">
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t('crash.title')}
          message={t('crash.message')}>
          <Button
            label={t('crash.restart')}
            busy={isPending}
            onPress={restart}
          />
        </EmptyState>
      </Column>
    </Screen>
  );
}
