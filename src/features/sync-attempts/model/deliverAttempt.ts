import {focusManager} from '@tanstack/react-query';
import type {Delivery, LocalAttempt} from '../../../entities/attempt';
import type {ApiClient} from '../../../shared/api';
import {getBackoffDelayMs} from '../../../shared/lib';
import {isPermanentRefusal} from './isPermanentRefusal';

const BACKOFF = {firstDelayMs: 2_000, maxDelayMs: 300_000};

/** Resolves after `delayMs`, or earlier when the app returns to the foreground or `signal` aborts. */
function waitForRetry(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timeout = setTimeout(finishWaiting, delayMs);
    const unsubscribe = focusManager.subscribe(
      isFocused => isFocused && finishWaiting(),
    );
    signal.addEventListener('abort', finishWaiting);

    function finishWaiting() {
      clearTimeout(timeout);
      unsubscribe();
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
  });
}

/**
 * Sends `attempt` until the server accepts or permanently refuses it. Resolves
 * to undefined when `signal` aborts first. Resending is safe: the server
 * answers a known `clientId` with the original result.
 */
export async function deliverAttempt(
  api: ApiClient,
  attempt: LocalAttempt & {cycleId: string},
  signal: AbortSignal,
): Promise<Delivery | undefined> {
  const {teamId, clientId, cycleId, quiz, startedAt, answers} = attempt;
  const body = {
    teamId,
    clientId,
    cycleId,
    quiz: quiz && {id: quiz.id, version: quiz.version},
    startedAt,
    answers,
  };
  for (let retryCount = 0; !signal.aborted; retryCount++) {
    try {
      const result = await api.post('/attempts', {body, signal});
      return {status: 'accepted', result};
    } catch (error) {
      if (isPermanentRefusal(error)) {
        return {status: 'refused', errorCode: error.code};
      }
    }
    if (!signal.aborted) {
      await waitForRetry(getBackoffDelayMs(retryCount, BACKOFF), signal);
    }
  }
  return undefined;
}
