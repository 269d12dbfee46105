import {useTranslation} from 'react-i18next';
import {
  isLateOrRefused,
  isQueued,
  useAttemptStore,
  useLocalAttempts,
  type LocalAttempt,
} from '../../../entities/attempt';
import {translateError} from '../../../shared/i18n';
import {useIsOnline} from '../../../shared/lib';
import {Banner, OfflineBanner, useSnackbar} from '../../../shared/ui';

function DeliveryNotice({attempt}: {attempt: LocalAttempt}) {
  const {t} = useTranslation('quiz');
  const store = useAttemptStore();
  const {showError} = useSnackbar();
  const {clientId, delivery, quiz} = attempt;
  const title = quiz?.title ?? t('reviewTitle');
  const dismiss = () => store.removeAttempt(clientId).catch(showError);
  return delivery?.status === 'refused' ? (
    <Banner
      tone="error"
      title={t('sync.refusedTitle', {title})}
      message={translateError(delivery.errorCode)}
      onDismiss={dismiss}
    />
  ) : (
    <Banner
      tone="warning"
      icon="clock-alert-outline"
      title={t('sync.lateTitle', {title})}
      message={t('sync.late')}
      onDismiss={dismiss}
    />
  );
}

/** Shows the connection, the queued results, and late or refused ones until dismissed. */
export function SyncBanners() {
  const {t} = useTranslation('quiz');
  const isOnline = useIsOnline();
  const attempts = useLocalAttempts();
  const count = attempts.filter(isQueued).length;
  return (
    <>
      <OfflineBanner
        message={
          count > 0 ? t('sync.offlineQueued', {count}) : t('sync.offline')
        }
      />
      {isOnline && count > 0 && (
        <Banner
          icon="cloud-upload-outline"
          message={t('sync.sending', {count})}
        />
      )}
      {attempts.filter(isLateOrRefused).map(attempt => (
        <DeliveryNotice key={attempt.clientId} attempt={attempt} />
      ))}
    </>
  );
}
