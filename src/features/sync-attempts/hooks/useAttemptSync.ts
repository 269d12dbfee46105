import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {
  isQueued,
  useAttemptStore,
  useLocalAttempts,
  type Delivery,
  type LocalAttempt,
} from '../../../entities/attempt';
import {invalidateTeamResources, useApi} from '../../../shared/api';
import {useIsOnline} from '../../../shared/lib';
import {useSnackbar} from '../../../shared/ui';
import {deliverAttempt} from '../model/deliverAttempt';

/** Sends the queued attempts one at a time, oldest first, while the phone is online. */
export function useAttemptSync(): void {
  const {t} = useTranslation('quiz');
  const api = useApi();
  const queryClient = useQueryClient();
  const store = useAttemptStore();
  const {showMessage} = useSnackbar();
  const isOnline = useIsOnline();
  const oldest = useLocalAttempts().find(isQueued);

  const recordDelivery = useEffectEvent(
    ({clientId, teamId}: LocalAttempt, delivery: Delivery) => {
      // If this write fails, the attempt is sent again after a restart, which is harmless.
      store.saveDelivery(clientId, delivery).catch(() => {});
      void invalidateTeamResources(
        queryClient,
        teamId,
        'progress',
        'knowledge',
      );
      // A removed member has no Home to show the notice on.
      if (delivery.status === 'refused') {
        showMessage(t('sync.refusedSnackbar'));
      }
    },
  );

  useEffect(() => {
    if (!oldest || !isOnline) {
      return undefined;
    }
    const controller = new AbortController();
    void deliverAttempt(api, oldest, controller.signal).then(delivery => {
      if (delivery && !controller.signal.aborted) {
        recordDelivery(oldest, delivery);
      }
    });
    return () => controller.abort();
  }, [api, isOnline, oldest]);
}
