import {useTranslation} from 'react-i18next';
import {translateError} from '../../i18n';
import {EmptyState} from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({error, onRetry}: Props) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('loadFailed')}
      message={translateError(error)}
      action={{label: t('actions.retry'), onPress: onRetry}}
    />
  );
}
