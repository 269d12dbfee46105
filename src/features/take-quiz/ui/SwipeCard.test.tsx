import {act} from '@testing-library/react-native';
import {Profiler} from 'react';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {renderUi} from '../../../../test/renderUi';
import {SwipeCard} from './SwipeCard';

async function renderCard() {
  const onAnswer = jest.fn();
  const onRender = jest.fn();
  await renderUi(
    <Profiler id="card" onRender={onRender}>
      <SwipeCard isAnswered={false} onAnswer={onAnswer}>
        {null}
      </SwipeCard>
    </Profiler>,
  );
  onRender.mockClear();
  return {onAnswer, onRender};
}

async function dragCard(translationX: number, endState: State = State.END) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('quiz-card-pan'), [
      {state: State.BEGAN},
      {state: State.ACTIVE, translationX: 0},
      {state: State.ACTIVE, translationX},
      {state: endState, translationX, velocityX: 0},
    ]),
  );
}

test.each([
  [400, [[true]]],
  [-400, [[false]]],
  [40, []],
])('releasing at %i points answers %j', async (translationX, expected) => {
  const {onAnswer} = await renderCard();

  await dragCard(translationX);

  expect(onAnswer.mock.calls).toEqual(expected);
});

test('a drag that the system cancels does not answer', async () => {
  const {onAnswer} = await renderCard();

  await dragCard(400, State.CANCELLED);

  expect(onAnswer).not.toHaveBeenCalled();
});

test('dragging causes no render', async () => {
  const {onRender} = await renderCard();

  await dragCard(40);

  expect(onRender).not.toHaveBeenCalled();
});
