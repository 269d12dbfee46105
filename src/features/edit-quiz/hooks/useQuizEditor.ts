import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  countMissingQuestions,
  useSaveQuiz,
  type Quiz,
} from '../../../entities/quiz';
import {createSubmitHandler} from '../../../shared/api';
import {translateError} from '../../../shared/i18n';
import {useAppNavigation} from '../../../shared/navigation';
import {useConfirm, useDiscardGuard, useSnackbar} from '../../../shared/ui';

export type QuizFormValues = Pick<
  Quiz,
  'title' | 'translatedTitle' | 'questionIds'
>;

export interface QuizFormOptions {
  /** The quiz to edit; omitted for a new one. */
  quiz?: Quiz;
  /** The questions that a new quiz starts with. */
  questionIds?: string[];
}

const STATUS_MESSAGES = {
  draft: 'quizEditor.saved',
  active: 'quizEditor.activated',
  archived: 'quizEditor.archived',
} as const;

export function useQuizEditor({quiz, questionIds = []}: QuizFormOptions) {
  const {t} = useTranslation('content');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const {showMessage} = useSnackbar();
  const saveQuiz = useSaveQuiz();
  const form = useForm<QuizFormValues>({
    values: {
      title: quiz?.title ?? '',
      translatedTitle: quiz?.translatedTitle ?? '',
      questionIds: quiz?.questionIds ?? questionIds,
    },
    // A refetch updates the fields that the admin has not edited.
    resetOptions: {keepDirtyValues: true},
  });
  const {allowLeave} = useDiscardGuard(form.formState.isDirty);

  async function saveValues(values: QuizFormValues, status: Quiz['status']) {
    if (status === 'active' && countMissingQuestions(values.questionIds) > 0) {
      form.setError('questionIds', {
        message: translateError('too_few_questions'),
      });
      return;
    }
    await saveQuiz.mutateAsync({quizId: quiz?.id, body: {...values, status}});
    showMessage(
      t(status === quiz?.status ? 'quizEditor.saved' : STATUS_MESSAGES[status]),
    );
    allowLeave();
    navigation.goBack();
  }

  const submitForm = (status: Quiz['status']) =>
    createSubmitHandler(form, values => saveValues(values, status))();

  async function archiveQuiz() {
    const isConfirmed = await confirm({
      title: t('quizEditor.archiveTitle'),
      message: t('quizEditor.archiveMessage'),
      confirmLabel: t('quizEditor.archiveConfirm'),
      destructive: true,
    });
    if (isConfirmed) {
      submitForm('archived');
    }
  }

  const pendingStatus = saveQuiz.isPending
    ? saveQuiz.variables.body.status
    : undefined;
  return {form, submitForm, archiveQuiz, pendingStatus};
}
