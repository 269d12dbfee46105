import {useTranslation} from 'react-i18next';
import {useQuestion} from '../../entities/question';
import {QuestionForm} from '../../features/edit-question';
import type {StackScreenProps} from '../../shared/navigation';
import {QueryView, Screen, Skeleton, StackHeader} from '../../shared/ui';

function SavedQuestionEditor({questionId}: {questionId: string}) {
  const {t} = useTranslation('content');
  const query = useQuestion(questionId);
  const header = <StackHeader title={t('questionEditor.editTitle')} />;
  return query.data ? (
    <QuestionForm key={questionId} header={header} question={query.data} />
  ) : (
    <Screen header={header}>
      <QueryView
        query={query}
        skeleton={<Skeleton heights={[120, 68, 120, 76]} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

export function QuestionEditorScreen({
  route,
}: StackScreenProps<'QuestionEditor'>) {
  const {t} = useTranslation('content');
  const {questionId, ...options} = route.params ?? {};
  return questionId === undefined ? (
    <QuestionForm
      header={<StackHeader title={t('questionEditor.newTitle')} />}
      {...options}
    />
  ) : (
    <SavedQuestionEditor questionId={questionId} />
  );
}
