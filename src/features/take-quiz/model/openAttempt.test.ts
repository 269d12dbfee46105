import {
  buildCards,
  buildDueQuiz,
  buildLocalAttempt,
} from '../../../../test/attemptBuilders';
import {openAttempt} from './openAttempt';

const quiz = buildDueQuiz();
const unfinished = buildLocalAttempt(quiz, [true]);
const {mode, teamId, cycleId, cards} = unfinished;
const deck = {mode, teamId, cycleId, cards, quiz};

test('resumes an unfinished attempt with the cards it was served', () => {
  const editedDeck = {
    ...deck,
    quiz: {...quiz, version: 2},
    cards: buildCards(5),
  };

  expect(openAttempt(editedDeck, [unfinished])).toBe(unfinished);
});

test.each([
  ['is finished', buildLocalAttempt(quiz, [true, true])],
  ['is at another quiz', buildLocalAttempt(buildDueQuiz(), [true])],
  ['is from an earlier cycle', {...unfinished, cycleId: 'closed'}],
])('starts a new attempt when the saved one %s', (_title, saved) => {
  expect(openAttempt(deck, [saved]).answers).toEqual([]);
});

test('shuffles the cards of each attempt', () => {
  const firstCards = Array.from(
    {length: 60},
    () => openAttempt(deck, []).cards[0],
  );

  expect(new Set(firstCards)).toEqual(new Set(cards));
});
