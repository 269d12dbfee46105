import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  isFinished,
  useAttemptStore,
  type LocalAttempt,
} from '../../../entities/attempt';
import {useServices} from '../../../shared/services';
import {useSnackbar} from '../../../shared/ui';
import {getMonotonicTimeMs, measureCardDurationMs} from '../model/cardDuration';

function showCard(index: number) {
  return {index, shownAtMs: getMonotonicTimeMs()};
}

/** Steps through `opened` one card at a time: statement, feedback, next card. */
export function useQuizSession(opened: LocalAttempt, onFinish: () => void) {
  const {t} = useTranslation('quiz');
  const store = useAttemptStore();
  const {haptics} = useServices();
  const {showMessage} = useSnackbar();
  const [attempt, setAttempt] = useState(opened);
  const [current, setCurrent] = useState(() => showCard(opened.answers.length));
  // A ref, because a second tap can arrive before the first one's render.
  const lastAnsweredIndex = useRef(-1);
  const card = attempt.cards[current.index];

  async function saveAndReveal(answered: LocalAttempt, isCorrect: boolean) {
    // A preview is never resumed, so only its Results screen needs it.
    if (answered.mode !== 'preview' || isFinished(answered)) {
      await store
        .saveAttempt(answered)
        .catch(() => showMessage(t('saveFailed')));
    }
    setAttempt(answered);
    haptics.trigger(isCorrect ? 'success' : 'error');
  }

  function answerCard(given: boolean) {
    if (lastAnsweredIndex.current >= current.index) {
      return;
    }
    lastAnsweredIndex.current = current.index;
    const answer = {
      questionId: card.questionId,
      revision: card.revision,
      given,
      answeredAt: new Date().toISOString(),
      durationMs: measureCardDurationMs(current.shownAtMs),
    };
    void saveAndReveal(
      {...attempt, answers: [...attempt.answers, answer]},
      given === card.answer,
    );
  }

  function advance() {
    if (isFinished(attempt)) {
      onFinish();
    } else {
      setCurrent(showCard(attempt.answers.length));
    }
  }

  return {
    attempt,
    card,
    cardIndex: current.index,
    shownAtMs: current.shownAtMs,
    answerCard,
    advance,
  };
}
