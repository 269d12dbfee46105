import {focusManager} from '@tanstack/react-query';
import {
  buildDueQuiz,
  buildLocalAttempt,
  buildResult,
} from '../../../../test/attemptBuilders';
import {ApiError, createApiClient} from '../../../shared/api';
import {deliverAttempt} from './deliverAttempt';

const attempt = {
  ...buildLocalAttempt(buildDueQuiz(), [true, true]),
  cycleId: 'cycle',
};
const accepted = {status: 'accepted', result: buildResult()};

/** Starts a delivery whose first calls fail with `errors`. */
function startDelivery(...errors: ApiError[]) {
  const api = createApiClient({baseUrl: ''});
  const post = jest.spyOn(api, 'post').mockResolvedValue(accepted.result);
  errors.forEach(error => post.mockRejectedValueOnce(error));
  const controller = new AbortController();
  const delivery = deliverAttempt(api, attempt, controller.signal);
  return {post, controller, delivery};
}

const outage = Array.from({length: 50}, () => new ApiError('internal', 500));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([undefined, 401, 408, 429, 500, 503])(
  'retries after status %s',
  async status => {
    const {delivery} = startDelivery(new ApiError('failure', status));

    await jest.advanceTimersByTimeAsync(2_000);

    expect(await delivery).toEqual(accepted);
  },
);

test.each([400, 403, 404, 422])('gives up after status %i', async status => {
  const {delivery} = startDelivery(new ApiError('failure', status));

  expect(await delivery).toEqual({status: 'refused', errorCode: 'failure'});
});

test("retries after a proxy's 404, which has no error code", async () => {
  const {delivery} = startDelivery(new ApiError('unknown', 404));

  await jest.advanceTimersByTimeAsync(2_000);

  expect(await delivery).toEqual(accepted);
});

test('backs off exponentially during an outage', async () => {
  const {post, controller} = startDelivery(...outage);

  await jest.advanceTimersByTimeAsync(62_000);
  controller.abort();

  // Five delays of at most 2, 4, 8, 16 and 32 s fit, and six of at least half that do not.
  expect(post).toHaveBeenCalledTimes(6);
});

test('retries at once when the app returns to the foreground', async () => {
  const {delivery} = startDelivery(new ApiError('timeout'));
  await jest.advanceTimersByTimeAsync(0);

  focusManager.setFocused(false);
  focusManager.setFocused(true);

  expect(await delivery).toEqual(accepted);
});

test('stops without a delivery when aborted', async () => {
  const {controller, delivery} = startDelivery(...outage);
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();

  expect(await delivery).toBeUndefined();
});
