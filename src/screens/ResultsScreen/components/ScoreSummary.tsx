import {useTranslation} from 'react-i18next';
import {
  computeScore,
  getResult,
  type LocalAttempt,
} from '../../../entities/attempt';
import type {Schemas} from '../../../shared/api';
import {formatPercent, getFraction, useIsOnline} from '../../../shared/lib';
import {Column, makeStyles, ProgressRing, Text} from '../../../shared/ui';

const GOOD_SCORE_FRACTION = 0.7;

function getHeadlineKey(fraction: number, isGoalMet = false) {
  if (isGoalMet) {
    return 'goalMet';
  }
  if (fraction === 1) {
    return 'perfect';
  }
  return fraction >= GOOD_SCORE_FRACTION ? 'good' : 'keepGoing';
}

function getStatusKey(attempt: LocalAttempt, isOnline: boolean) {
  if (attempt.mode === 'preview') {
    return 'preview';
  }
  if (attempt.delivery) {
    return getResult(attempt)?.kind ?? 'refused';
  }
  return isOnline ? 'sending' : 'offline';
}

interface Props {
  attempt: LocalAttempt;
  /** The cycle's progress, when the attempt counted towards it. */
  progress?: Schemas['CycleProgress'];
}

export function ScoreSummary({attempt, progress}: Props) {
  const {t} = useTranslation('quiz');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const {correctCount, answerCount} = computeScore(attempt);
  const fraction = getFraction(correctCount, answerCount);

  function describeStatus() {
    if (!progress) {
      return t(`results.status.${getStatusKey(attempt, isOnline)}`);
    }
    const {completedCount, requiredCount} = progress;
    const accuracy = formatPercent(progress.correctCount, progress.answerCount);
    return completedCount > requiredCount
      ? t('results.progressBeyond', {completedCount, accuracy})
      : t('results.progress', {completedCount, count: requiredCount, accuracy});
  }

  return (
    <Column align="center" style={styles.summary}>
      <ProgressRing
        fraction={fraction}
        size={168}
        strokeWidth={14}
        color={fraction >= GOOD_SCORE_FRACTION ? 'successBar' : 'warningBar'}
        trackColor="neutralContainer">
        <Column
          accessible
          role="img"
          aria-label={t('results.score', {correctCount, answerCount})}
          align="center"
          gap="none">
          <Text variant="display" maxFontSizeMultiplier={1.1}>
            {correctCount}/{answerCount}
          </Text>
          <Text
            variant="small"
            color="textSecondary"
            maxFontSizeMultiplier={1.4}>
            {t('results.correct')}
          </Text>
        </Column>
      </ProgressRing>
      <Column gap="xs" aria-live="polite">
        <Text role="heading" variant="title" align="center">
          {t(`results.${getHeadlineKey(fraction, progress?.isGoalMet)}`)}
        </Text>
        <Text variant="small" color="textSecondary" align="center">
          {describeStatus()}
        </Text>
      </Column>
    </Column>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  summary: {paddingTop: spacing.xxl},
}));
