import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, View} from 'react-native';
import type {Schemas} from '../../../shared/api';
import {useIsScreenReaderEnabled} from '../../../shared/services';
import {
  Button,
  Card,
  Column,
  Icon,
  makeStyles,
  Row,
  Text,
} from '../../../shared/ui';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useAutoAdvance} from '../hooks/useAutoAdvance';
import {useIsTextLong} from '../hooks/useIsTextLong';

interface Props {
  card: Schemas['Card'];
  isCorrect: boolean;
  onAdvance: () => void;
}

/**
 * Shows the verdict and advances by itself unless held. It waits for Continue
 * with a screen reader, and when its text is too long to read without scrolling.
 */
export function FeedbackFace({card, isCorrect, onAdvance}: Props) {
  const {t} = useTranslation(['quiz', 'common']);
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isLong = useIsTextLong(
    (card.statement.length + card.explanation.length) / 2,
  );
  const needsContinue =
    useIsScreenReaderEnabled() || contentHeight > viewportHeight + 1;
  const verdict = t(isCorrect ? 'feedback.correct' : 'feedback.wrong');
  const correctValue = t(card.answer ? 'feedback.isTrue' : 'feedback.isFalse');

  useAnnouncement(`${verdict}. ${correctValue}. ${card.explanation}`);
  useAutoAdvance(isHeld || needsContinue, onAdvance);

  return (
    <View
      testID="quiz-feedback"
      style={[styles.face, isCorrect ? styles.correct : styles.wrong]}>
      <ScrollView
        testID="quiz-feedback-text"
        tabIndex={0}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={styles.grow}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPressIn={() => setIsHeld(true)}
          onPressOut={() => setIsHeld(false)}
          style={[styles.grow, styles.content]}>
          <Row gap="md">
            <Icon
              name={isCorrect ? 'check-circle' : 'close-circle'}
              size={40}
              color="onFill"
            />
            <Column fill gap="none">
              <Text variant={isLong ? 'headline' : 'title'} color="onFill">
                {verdict}
              </Text>
              <Text variant="bodyStrong" color="onFill">
                {correctValue}
              </Text>
            </Column>
          </Row>
          <Column justify="center" style={styles.grow}>
            <Text variant={isLong ? 'bodyStrong' : 'headline'} color="onFill">
              {card.statement}
            </Text>
          </Column>
          {card.explanation !== '' && (
            <Card>
              <Text variant={isLong ? 'body' : 'bodyStrong'}>
                {card.explanation}
              </Text>
            </Card>
          )}
          {!needsContinue && (
            <Text variant="small" color="onFill" align="center">
              {t('feedback.holdHint')}
            </Text>
          )}
        </Pressable>
      </ScrollView>
      {needsContinue && (
        <Button
          variant="secondary"
          label={t('common:actions.continue')}
          onPress={onAdvance}
          style={styles.continue}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors, radii, spacing}) => ({
  face: {flex: 1, borderRadius: radii.large, overflow: 'hidden'},
  correct: {backgroundColor: colors.successFill},
  wrong: {backgroundColor: colors.errorFill},
  grow: {flexGrow: 1},
  content: {gap: spacing.md, padding: spacing.xl},
  continue: {margin: spacing.xl, marginTop: spacing.sm},
}));
