import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useDrafts, type Draft} from '../../../entities/document';
import {
  useSaveQuestion,
  useSetQuestionStatus,
} from '../../../entities/question';
import {useActiveTeam} from '../../../entities/team';
import {hasStatus, useApi} from '../../../shared/api';
import {useAppNavigation} from '../../../shared/navigation';
import {useSnackbar} from '../../../shared/ui';

export interface Decision {
  draft: Draft;
  status: 'approved' | 'discarded';
}

export type DraftReview = ReturnType<typeof useDraftReview>;

/** Each decision is saved at once, so leaving the screen loses none. */
export function useDraftReview(documentId?: string) {
  const api = useApi();
  const teamId = useActiveTeam().id;
  const navigation = useAppNavigation();
  const {showError} = useSnackbar();
  const query = useDrafts(documentId);
  const setStatus = useSetQuestionStatus();
  const saveQuestion = useSaveQuestion();
  const [decisions, setDecisions] = useState<Decision[]>([]);
  const remainingDrafts = (query.data?.items ?? []).filter(({id}) =>
    decisions.every(({draft}) => draft.id !== id),
  );

  const decide = useMutation({
    mutationFn: ({draft, status}: Decision) =>
      setStatus.mutateAsync({questionId: draft.id, status}),
    onSuccess: (_, decision) => setDecisions(current => [...current, decision]),
    onError: showError,
  });

  const undo = useMutation({
    async mutationFn({draft}: Decision) {
      await setStatus.mutateAsync({questionId: draft.id, status: 'draft'});
      await query.refetch();
    },
    onSuccess: () => setDecisions(current => current.slice(0, -1)),
    onError: showError,
  });

  const flipAnswer = useMutation({
    async mutationFn(draft: Draft) {
      const body = {
        statement: draft.statement,
        answer: !draft.answer,
        explanation: draft.explanation,
        topicName: draft.topicName,
        translatedStatement: draft.translatedStatement,
        translatedExplanation: draft.translatedExplanation,
      };
      await saveQuestion.mutateAsync({questionId: draft.id, body});
      await query.refetch();
    },
    onError: showError,
  });

  /** The editor can approve a draft too, and the quiz must include that one. */
  async function recordApprovalFromEditor(draft: Draft) {
    try {
      const {status} = await api.get('/teams/{teamId}/questions/{questionId}', {
        path: {teamId, questionId: draft.id},
      });
      if (status === 'approved') {
        setDecisions(current => [...current, {draft, status}]);
      }
    } catch (error) {
      if (!hasStatus(error, 404)) {
        showError(error);
      }
    }
  }

  function openEditor(draft: Draft) {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      void recordApprovalFromEditor(draft);
    });
    navigation.navigate('QuestionEditor', {questionId: draft.id});
  }

  const isSaving = decide.isPending || undo.isPending || flipAnswer.isPending;
  return {
    query,
    decisions,
    remainingDrafts,
    isSaving,
    decide,
    undo,
    flipAnswer,
    openEditor,
  };
}
