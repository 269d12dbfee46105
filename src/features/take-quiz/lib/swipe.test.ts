import {resolveSwipe} from './swipe';

const CARD_WIDTH = 300;

test.each([
  ['a drag past a third to the right is true', 101, 0, true],
  ['a drag past a third to the left is false', -101, 0, false],
  ['a slow drag short of a third springs back', 99, 200, null],
  ['a short flick to the right is true', 40, 1200, true],
  ['a short flick to the left is false', -40, -1200, false],
  ['a fast twitch springs back', 10, 1200, null],
  ['a flick towards the centre springs back', 150, -1200, null],
])('%s', (_title, translationX, velocityX, expected) => {
  expect(resolveSwipe(translationX, velocityX, CARD_WIDTH)).toBe(expected);
});
