import {
  buildDueQuiz,
  buildLocalAttempt,
  buildResult,
} from '../../../../test/attemptBuilders';
import {createFakeServices} from '../../../../test/fakes';
import {AttemptStore} from './AttemptStore';
import {isQueued} from './localAttempt';

const quiz = buildDueQuiz();

function createStore() {
  const {keyValueStorage} = createFakeServices();
  async function restoreAttempts() {
    const restarted = new AttemptStore(keyValueStorage, 'attempts');
    await restarted.restore();
    return restarted.getAttempts();
  }
  const store = new AttemptStore(keyValueStorage, 'attempts');
  return {store, keyValueStorage, restoreAttempts};
}

async function deliverMany(store: AttemptStore) {
  for (let count = 0; count < 30; count++) {
    const delivery = {status: 'accepted', result: buildResult()} as const;
    await store.saveAttempt(buildLocalAttempt(quiz, [true, true], {delivery}));
  }
}

test('attempts saved at the same time all survive a restart', async () => {
  const {store, restoreAttempts} = createStore();
  const attempts = [
    buildLocalAttempt(quiz, [true, true]),
    buildLocalAttempt(quiz, [true]),
  ];

  await Promise.all(attempts.map(attempt => store.saveAttempt(attempt)));

  expect(await restoreAttempts()).toEqual(attempts);
});

test('the queue is in the order that attempts were finished', async () => {
  const {store} = createStore();
  const startedFirst = buildLocalAttempt(quiz, [true, true]);
  const finishedFirst = buildLocalAttempt(quiz, [true, true]);

  await store.saveAttempt({
    ...startedFirst,
    answers: startedFirst.answers.slice(0, 1),
  });
  await store.saveAttempt(finishedFirst);
  await store.saveAttempt(startedFirst);

  expect(store.getAttempts().filter(isQueued)).toEqual([
    finishedFirst,
    startedFirst,
  ]);
});

test('a preview is not written to storage', async () => {
  const {store, restoreAttempts} = createStore();

  await store.saveAttempt(
    buildLocalAttempt(quiz, [true, true], {
      mode: 'preview',
      cycleId: undefined,
    }),
  );

  expect(await restoreAttempts()).toEqual([]);
});

test('only the latest 10 delivered attempts are kept', async () => {
  const {store, restoreAttempts} = createStore();

  await deliverMany(store);

  expect(await restoreAttempts()).toHaveLength(10);
});

test('pruning keeps queued attempts and undismissed notices', async () => {
  const {store} = createStore();
  const queued = buildLocalAttempt(quiz, [true, true], {cycleId: 'closed'});
  const refused = buildLocalAttempt(quiz, [true, true], {
    delivery: {status: 'refused', errorCode: 'not_found'},
  });
  await store.saveAttempt(queued);
  await store.saveAttempt(refused);

  await deliverMany(store);

  expect(store.getAttempts().slice(0, 2)).toEqual([queued, refused]);
});

test("an answer in a new cycle drops only that team's unfinished attempts", async () => {
  const {store} = createStore();
  const otherTeam = buildLocalAttempt(quiz, [true], {
    teamId: 'other',
    cycleId: 'other',
  });
  const latest = buildLocalAttempt(quiz, [true]);
  await store.saveAttempt(buildLocalAttempt(quiz, [true], {cycleId: 'closed'}));
  await store.saveAttempt(otherTeam);

  await store.saveAttempt(latest);

  expect(store.getAttempts()).toEqual([otherTeam, latest]);
});

test('a failed write is reported and the attempt stays queued in memory', async () => {
  const {store, keyValueStorage} = createStore();
  const attempt = buildLocalAttempt(quiz, [true, true]);
  jest
    .spyOn(keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('disk full'));

  await expect(store.saveAttempt(attempt)).rejects.toThrow('disk full');

  expect(store.getAttempts()).toEqual([attempt]);
});
