import {useTranslation} from 'react-i18next';
import {useQuiz} from '../../entities/quiz';
import {QuizForm} from '../../features/edit-quiz';
import type {StackScreenProps} from '../../shared/navigation';
import {QueryView, Screen, StackHeader} from '../../shared/ui';

function SavedQuizEditor({quizId}: {quizId: string}) {
  const {t} = useTranslation('content');
  const query = useQuiz(quizId);
  return query.data ? (
    <QuizForm key={quizId} quiz={query.data} />
  ) : (
    <Screen header={<StackHeader title={t('quizEditor.editTitle')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export function QuizEditorScreen({route}: StackScreenProps<'QuizEditor'>) {
  const {quizId, questionIds} = route.params ?? {};
  return quizId === undefined ? (
    <QuizForm questionIds={questionIds} />
  ) : (
    <SavedQuizEditor quizId={quizId} />
  );
}
