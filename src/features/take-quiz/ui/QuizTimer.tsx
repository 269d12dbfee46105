import {useEffect, useReducer} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDuration} from '../../../shared/lib';
import {Icon, makeStyles, Row, Text} from '../../../shared/ui';
import {getWaitingTimeMs} from '../model/cardDuration';

const TICK_INTERVAL_MS = 250;

interface Props {
  /** The total duration of the answered cards. */
  recordedMs: number;
  /** When the waiting card appeared. Without it the timer is paused. */
  shownAtMs?: number;
}

/** Holds its own tick, so that the rest of the quiz does not render with it. */
export function QuizTimer({recordedMs, shownAtMs}: Props) {
  const {t} = useTranslation('quiz');
  const styles = useStyles();
  const [, tick] = useReducer((tickCount: number) => tickCount + 1, 0);
  const isRunning = shownAtMs !== undefined;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const interval = setInterval(tick, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRunning]);

  const time = formatDuration(
    recordedMs + (isRunning ? getWaitingTimeMs(shownAtMs) : 0),
  );
  return (
    <Row accessible role="timer" aria-label={t('timer', {time})} gap="xs">
      <Icon name="timer-outline" size={20} />
      <Text variant="bodyStrong" style={styles.time}>
        {time}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(() => ({
  time: {fontVariant: ['tabular-nums']},
}));
