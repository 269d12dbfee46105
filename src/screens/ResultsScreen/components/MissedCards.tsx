import {useTranslation} from 'react-i18next';
import {listVerdicts, type LocalAttempt} from '../../../entities/attempt';
import {ReportQuestionButton} from '../../../features/report-question';
import {
  AnswerChip,
  Banner,
  Card,
  Row,
  SectionTitle,
  Text,
} from '../../../shared/ui';

export function MissedCards({attempt}: {attempt: LocalAttempt}) {
  const {t} = useTranslation('quiz');
  const verdicts = listVerdicts(attempt);
  const missedCards = attempt.cards.filter((_card, index) => !verdicts[index]);
  if (missedCards.length === 0) {
    return <Banner tone="success" message={t('results.noneMissed')} />;
  }
  return (
    <>
      <SectionTitle title={t('results.missed')} />
      {missedCards.map(({questionId, statement, answer, explanation}) => (
        <Card key={questionId}>
          <Text variant="bodyStrong">{statement}</Text>
          <Row>
            <AnswerChip answer={answer} />
          </Row>
          {explanation !== '' && (
            <Text variant="small" color="textSecondary">
              {explanation}
            </Text>
          )}
          {attempt.mode !== 'preview' && (
            <ReportQuestionButton questionId={questionId} />
          )}
        </Card>
      ))}
    </>
  );
}
