import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AnswerChip, Card, Chip, Row, Text} from '../../../shared/ui';
import type {Question} from '../model/types';

interface Props {
  question: Question;
  onPress?: () => void;
  children?: ReactNode;
}

/** An admin's view of a question: its statement, answer, topic and warnings. */
export function QuestionCard({question, onPress, children}: Props) {
  const {t} = useTranslation('content');
  const {status, translationStatus} = question;
  return (
    <Card onPress={onPress}>
      <Text
        variant="bodyStrong"
        color={status === 'retired' ? 'textSecondary' : 'text'}>
        {question.statement}
      </Text>
      <Row wrap>
        <AnswerChip answer={question.answer} />
        <Chip label={question.topicName} />
        {status !== 'approved' && (
          <Chip
            label={t(`questionStatus.${status}`)}
            tone={status === 'draft' ? 'warning' : 'neutral'}
          />
        )}
        {question.needsReview && (
          <Chip
            label={t('questionList.sourceChanged')}
            tone="warning"
            icon="file-alert-outline"
          />
        )}
        {translationStatus === 'unconfirmed' && (
          <Chip
            label={t('questionList.checkTranslation')}
            tone="warning"
            icon="translate"
          />
        )}
      </Row>
      {children}
    </Card>
  );
}
