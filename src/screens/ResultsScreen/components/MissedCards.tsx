import {useTranslation} from 'react-i18next';
import {listVerdicts, type LocalAttempt} from '../../../entities/attempt';
import {AnswerCard} from '../../../entities/question';
import {ReportQuestionButton} from '../../../features/report-question';
import {Banner, SectionTitle} from '../../../shared/ui';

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
      {missedCards.map(card => (
        <AnswerCard key={card.questionId} question={card}>
          {attempt.mode !== 'preview' && (
            <ReportQuestionButton questionId={card.questionId} />
          )}
        </AnswerCard>
      ))}
    </>
  );
}
