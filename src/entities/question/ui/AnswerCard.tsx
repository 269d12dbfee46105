import type {ReactNode} from 'react';
import {AnswerChip, Card, Row, Text} from '../../../shared/ui';
import type {Question} from '../model/types';

interface Props {
  question: Pick<Question, 'statement' | 'answer' | 'explanation'>;
  children?: ReactNode;
}

/** A statement with its correct value and its explanation. */
export function AnswerCard({question, children}: Props) {
  return (
    <Card>
      <Text variant="bodyStrong">{question.statement}</Text>
      <Row>
        <AnswerChip answer={question.answer} />
      </Row>
      {question.explanation !== '' && (
        <Text variant="small" color="textSecondary">
          {question.explanation}
        </Text>
      )}
      {children}
    </Card>
  );
}
