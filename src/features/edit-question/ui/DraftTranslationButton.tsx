import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {getOtherLanguage} from '../../../entities/content';
import {useActiveTeam} from '../../../entities/team';
import {useApi} from '../../../shared/api';
import {Button, useSnackbar} from '../../../shared/ui';
import {useProGate} from '../../upgrade-plan';
import type {QuestionFormApi} from '../model/formValues';

/** Fills the translation fields from the text model and leaves them unconfirmed. */
export function DraftTranslationButton({form}: {form: QuestionFormApi}) {
  const {t} = useTranslation('content');
  const api = useApi();
  const {id: teamId} = useActiveTeam();
  const {isPro, requirePro} = useProGate();
  const {showError} = useSnackbar();
  const draftTranslation = useMutation({
    mutationFn: () => {
      const {statement, explanation, language} = form.getValues();
      return api.post('/teams/{teamId}/translation-drafts', {
        path: {teamId},
        body: {
          statement,
          explanation,
          targetLanguage: getOtherLanguage(language),
        },
      });
    },
    onSuccess: draft => {
      const options = {shouldDirty: true, shouldValidate: true};
      form.setValue('translatedStatement', draft.statement, options);
      form.setValue('translatedExplanation', draft.explanation, options);
      form.setValue('confirmTranslation', false, options);
    },
    onError: showError,
  });

  async function requestDraft() {
    if (await form.trigger(['statement', 'explanation'], {shouldFocus: true})) {
      draftTranslation.mutate();
    }
  }

  const label = t('translation.draft');
  return (
    <Button
      compact
      variant="tonal"
      icon="creation"
      label={isPro ? label : `${label} · ${t('pro')}`}
      busy={draftTranslation.isPending}
      onPress={() => requirePro(requestDraft)}
    />
  );
}
