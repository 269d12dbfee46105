import {useTranslation} from 'react-i18next';
import {STATE_APPEARANCE} from '../../../entities/knowledge';
import type {Schemas} from '../../../shared/api';
import {AnswerChip, Card, Chip, Row, Text} from '../../../shared/ui';

export function QuestionCard({
  question,
}: {
  question: Schemas['QuestionKnowledge'];
}) {
  const {t} = useTranslation('knowledge');
  const {state, answer, explanation, wrongCount, answerCount} = question;
  return (
    <Card testID="topic-question">
      <Text variant="bodyStrong">{question.statement}</Text>
      {explanation ? (
        <Text variant="small" color="textSecondary">
          {explanation}
        </Text>
      ) : null}
      <Row wrap>
        <Chip {...STATE_APPEARANCE[state]} label={t(`states.${state}`)} />
        {answer !== undefined && <AnswerChip answer={answer} />}
        {wrongCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('mistakes.wrongCount', {wrongCount, answerCount})}
          </Text>
        )}
      </Row>
    </Card>
  );
}
