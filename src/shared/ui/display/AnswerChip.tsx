import {useTranslation} from 'react-i18next';
import {Chip} from './Chip';

/** Shows a question's correct value. */
export function AnswerChip({answer}: {answer: boolean}) {
  const {t} = useTranslation();
  return (
    <Chip tone="primary" label={t(answer ? 'answerTrue' : 'answerFalse')} />
  );
}
