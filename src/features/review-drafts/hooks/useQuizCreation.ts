import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Draft} from '../../../entities/document';
import {useSaveQuiz} from '../../../entities/quiz';
import {createSubmitHandler} from '../../../shared/api';
import {openContentTab, useAppNavigation} from '../../../shared/navigation';
import {useSnackbar} from '../../../shared/ui';
import {splitIntoQuizzes} from '../lib/splitIntoQuizzes';
import {suggestQuizTitle} from '../lib/suggestQuizTitle';

/** Creates and activates as many quizzes as `approvedDrafts` fill. */
export function useQuizCreation(approvedDrafts: Draft[]) {
  const {t} = useTranslation('documents');
  const navigation = useAppNavigation();
  const {showMessage} = useSnackbar();
  const saveQuiz = useSaveQuiz();
  const form = useForm({
    defaultValues: {title: suggestQuizTitle(approvedDrafts[0])},
  });
  const quizzes = splitIntoQuizzes(approvedDrafts.map(({id}) => id));
  // A second try after a failure resumes with the quiz that failed.
  const createdCount = useRef(0);

  const submit = createSubmitHandler(form, async values => {
    const title = values.title.trim();
    for (const questionIds of quizzes.slice(createdCount.current)) {
      const number = createdCount.current + 1;
      await saveQuiz.mutateAsync({
        body: {
          title: quizzes.length > 1 ? `${title} ${number}` : title,
          questionIds,
          status: 'active',
        },
      });
      createdCount.current = number;
    }
    showMessage(t('summary.created', {count: quizzes.length}));
    openContentTab(navigation, 'quizzes');
  });

  return {form, submit, quizCount: quizzes.length};
}
