import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import type {HomeQuiz} from '../../../entities/home';
import {formatDuration} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/navigation';
import {
  Button,
  Icon,
  ListRow,
  makeStyles,
  Row,
  Text,
  type ColorName,
  type IconName,
} from '../../../shared/ui';

/** Below this screen width, at 100 % text size, the icon and button would squeeze the title. */
const MIN_WIDE_LAYOUT_WIDTH = 280;

interface MarkProps {
  icon: IconName;
  color: ColorName;
  label: string;
}

function StatusMark({icon, color, label}: MarkProps) {
  const styles = useStyles();
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color} style={styles.markLabel}>
        {label}
      </Text>
    </Row>
  );
}

export function QuizRow({quiz}: {quiz: HomeQuiz}) {
  const {t} = useTranslation('home');
  const navigation = useAppNavigation();
  const {width, fontScale} = useWindowDimensions();
  const isWide = width / fontScale >= MIN_WIDE_LAYOUT_WIDTH;
  const {id, title, cards, score, answeredCount} = quiz;
  const openQuiz = () =>
    navigation.navigate('Quiz', {mode: 'quiz', quizId: id});

  if (score) {
    const {correctCount, answerCount, durationMs} = score;
    return (
      <ListRow
        icon={isWide ? 'check' : undefined}
        tone="success"
        title={title}
        subtitle={`${correctCount}/${answerCount} · ${formatDuration(
          durationMs,
        )}`}
        onPress={openQuiz}>
        {quiz.isScoreQueued && (
          <StatusMark
            icon="cloud-upload-outline"
            color="warning"
            label={t('quiz.queued')}
          />
        )}
      </ListRow>
    );
  }

  const isStarted = answeredCount > 0;
  const action = t(isStarted ? 'quiz.resume' : 'quiz.start');
  return (
    <ListRow
      icon={isWide ? 'cards' : undefined}
      title={title}
      subtitle={t(isStarted ? 'quiz.answered' : 'quiz.size', {
        answeredCount,
        count: cards.length,
      })}
      onPress={openQuiz}
      action={
        isWide && (
          <Button
            compact
            label={action}
            aria-label={t('quiz.actionLabel', {action, title})}
            onPress={openQuiz}
          />
        )
      }>
      <StatusMark
        icon="cloud-check-outline"
        color="success"
        label={t('quiz.readyOffline')}
      />
    </ListRow>
  );
}

const useStyles = makeStyles(() => ({
  markLabel: {flexShrink: 1},
}));
