import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useResolveGap} from '../../../entities/gap';
import {
  useSaveQuestion,
  useSetQuestionStatus,
  type Question,
} from '../../../entities/question';
import {createSubmitHandler} from '../../../shared/api';
import {useAppNavigation} from '../../../shared/navigation';
import {useDiscardGuard, useSnackbar} from '../../../shared/ui';
import {buildFormValues, type QuestionFormValues} from '../model/formValues';
import {useTranslationConfirmation} from './useTranslationConfirmation';

export type SaveAction = 'save' | 'addAnother' | 'approve';

export interface QuestionFormOptions {
  /** The question to edit; omitted for a new one. */
  question?: Question;
  initialStatement?: string;
  /** The gap that the first saved question resolves. */
  gapId?: string;
}

export function useQuestionEditor({
  question,
  initialStatement,
  gapId,
}: QuestionFormOptions) {
  const {t} = useTranslation('content');
  const navigation = useAppNavigation();
  const {showMessage} = useSnackbar();
  const saveQuestion = useSaveQuestion();
  const setStatus = useSetQuestionStatus();
  const resolveGap = useResolveGap();
  const [lastAction, setLastAction] = useState<SaveAction>();
  const form = useForm<QuestionFormValues>({
    defaultValues: buildFormValues(question ?? {statement: initialStatement}),
    // A refetch updates the fields that the admin has not edited.
    values: question && buildFormValues(question),
    resetOptions: {keepDirtyValues: question !== undefined},
  });
  const {allowLeave} = useDiscardGuard(form.formState.isDirty);
  useTranslationConfirmation(form);

  function closeForm() {
    allowLeave();
    navigation.goBack();
  }

  /** A gap that stays open is reported without failing the save that preceded it. */
  async function finishSave() {
    try {
      if (gapId !== undefined && !resolveGap.isSuccess) {
        await resolveGap.mutateAsync({gapId});
      }
      showMessage(t('questionEditor.saved'));
    } catch {
      showMessage(t('questionEditor.savedGapOpen'));
    }
  }

  async function saveValues(values: QuestionFormValues, action: SaveAction) {
    const saved = await saveQuestion.mutateAsync({
      questionId: question?.id,
      body: {...values, answer: values.answer === true},
    });
    if (action === 'approve') {
      await setStatus.mutateAsync({questionId: saved.id, status: 'approved'});
    }
    await finishSave();
    if (action === 'addAnother') {
      const {topicName, language} = saved;
      form.reset(buildFormValues({topicName, language}), {keepFieldsRef: true});
      form.setFocus('statement');
    } else {
      closeForm();
    }
  }

  const submitForm = (action: SaveAction) => {
    setLastAction(action);
    createSubmitHandler(form, values => saveValues(values, action))();
  };

  const pendingAction = form.formState.isSubmitting ? lastAction : undefined;
  return {form, submitForm, pendingAction, closeForm};
}
