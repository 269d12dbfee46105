import {splitIntoQuizzes} from './splitIntoQuizzes';

const buildIds = (count: number) =>
  Array.from({length: count}, (_, index) => `id-${index}`);

test.each([
  [0, []],
  [10, [10]],
  [11, [6, 5]],
  [20, [10, 10]],
  [21, [7, 7, 7]],
])('splits %d questions into sizes %j', (count, expected) => {
  expect(splitIntoQuizzes(buildIds(count)).map(ids => ids.length)).toEqual(
    expected,
  );
});

test('uses each question once, in quizzes of 5 to 10', () => {
  for (let count = 5; count <= 100; count++) {
    const quizzes = splitIntoQuizzes(buildIds(count));

    expect(quizzes.flat()).toEqual(buildIds(count));
    expect(quizzes.filter(ids => ids.length < 5 || ids.length > 10)).toEqual(
      [],
    );
  }
});
