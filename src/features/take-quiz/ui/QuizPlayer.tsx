import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  computeScore,
  listVerdicts,
  type LocalAttempt,
} from '../../../entities/attempt';
import {IconButton, makeStyles, Row, Screen, Text} from '../../../shared/ui';
import {useQuizSession} from '../hooks/useQuizSession';
import {AnswerButtons} from './AnswerButtons';
import {FeedbackFace} from './FeedbackFace';
import {QuizProgress} from './QuizProgress';
import {QuizTimer} from './QuizTimer';
import {StatementFace} from './StatementFace';
import {SwipeCard} from './SwipeCard';

interface Props {
  /** Read on mount only. */
  openedAttempt: LocalAttempt;
  onClose: () => void;
  onFinish: () => void;
}

export function QuizPlayer({openedAttempt, onClose, onFinish}: Props) {
  const {t} = useTranslation('quiz');
  const styles = useStyles();
  const {attempt, card, cardIndex, shownAtMs, answerCard, advance} =
    useQuizSession(openedAttempt, onFinish);
  const cardCount = attempt.cards.length;
  const verdicts = listVerdicts(attempt);
  const isAnswered = cardIndex < verdicts.length;

  const header = (
    <Row gap="md" style={styles.header}>
      <IconButton icon="close" label={t('close')} onPress={onClose} />
      <QuizProgress verdicts={verdicts} cardCount={cardCount} />
      <QuizTimer
        recordedMs={computeScore(attempt).durationMs}
        shownAtMs={isAnswered ? undefined : shownAtMs}
      />
    </Row>
  );
  // The keys end any touch that began on the previous card, so it cannot answer this one.
  const footer = (
    <AnswerButtons
      key={cardIndex}
      disabled={isAnswered}
      onAnswer={answerCard}
    />
  );

  return (
    <Screen scroll={false} header={header} footer={footer}>
      {attempt.mode === 'preview' && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('previewNote')}
        </Text>
      )}
      <View style={styles.stack}>
        {cardIndex < cardCount - 1 && <View style={styles.nextCard} />}
        <SwipeCard
          key={cardIndex}
          isAnswered={isAnswered}
          onAnswer={answerCard}>
          {isAnswered ? (
            <FeedbackFace
              card={card}
              isCorrect={verdicts[cardIndex]}
              onAdvance={advance}
            />
          ) : (
            <StatementFace
              card={card}
              cardIndex={cardIndex}
              cardCount={cardCount}
            />
          )}
        </SwipeCard>
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({colors, radii, spacing}) => ({
  header: {marginLeft: -spacing.sm, paddingVertical: spacing.sm},
  stack: {flex: 1, marginBottom: spacing.md},
  nextCard: {
    position: 'absolute',
    top: spacing.xxl,
    right: spacing.md,
    bottom: -spacing.sm,
    left: spacing.md,
    borderRadius: radii.large,
    backgroundColor: colors.surface,
    opacity: 0.55,
  },
}));
