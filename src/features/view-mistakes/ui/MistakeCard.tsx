import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../shared/api';
import {formatPercent, getFraction} from '../../../shared/lib';
import {
  AnswerChip,
  Card,
  Chip,
  Column,
  makeStyles,
  ProgressBar,
  Row,
  Text,
} from '../../../shared/ui';

interface Props {
  mistake: Schemas['Mistake'];
  showExplanation: boolean;
}

export function MistakeCard({mistake, showExplanation}: Props) {
  const styles = useStyles();
  const {t} = useTranslation('knowledge');
  const {wrongCount, answerCount} = mistake;
  return (
    <Card testID="mistake">
      <Row align="flex-start" gap="md">
        <Column fill>
          <Text variant="bodyStrong">{mistake.statement}</Text>
        </Column>
        <Text variant="headline" color="error">
          {formatPercent(wrongCount, answerCount)}
        </Text>
      </Row>
      <ProgressBar
        fraction={getFraction(wrongCount, answerCount)}
        color="errorFill"
      />
      <Row wrap justify="space-between">
        <Row wrap style={styles.chips}>
          <AnswerChip answer={mistake.answer} />
          <Chip label={mistake.topicName} />
        </Row>
        <Text variant="caption" color="textSecondary">
          {t('mistakes.wrongCount', {wrongCount, answerCount})}
        </Text>
      </Row>
      {showExplanation && mistake.explanation !== '' && (
        <Text variant="small" color="textSecondary">
          {mistake.explanation}
        </Text>
      )}
    </Card>
  );
}

const useStyles = makeStyles(() => ({chips: {flexShrink: 1}}));
