import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useActiveTeam, useTeams, type Team} from '../../../entities/team';
import {invalidateTeamResources, useApi} from '../../../shared/api';
import {useSnackbar} from '../../../shared/ui';

export function useQuizCopy() {
  const api = useApi();
  const queryClient = useQueryClient();
  const {id: teamId} = useActiveTeam();
  const {showError} = useSnackbar();
  const targetTeams = (useTeams().data ?? []).filter(
    ({id, role}) => id !== teamId && role === 'admin',
  );
  const [targetTeamId, setTargetTeamId] = useState<string>();
  const [quizIds, setQuizIds] = useState<string[]>([]);
  const targetTeam =
    targetTeams.length === 1
      ? targetTeams[0]
      : targetTeams.find(({id}) => id === targetTeamId);

  const mutation = useMutation({
    async mutationFn(team: Team) {
      const {quizCount} = await api.post('/teams/{teamId}/quiz-copies', {
        path: {teamId},
        body: {targetTeamId: team.id, quizIds},
      });
      return {team, quizCount};
    },
    onSuccess: ({team}) =>
      invalidateTeamResources(
        queryClient,
        team.id,
        'content',
        'progress',
        'knowledge',
      ),
    onError: error => showError(error),
  });

  return {
    targetTeams,
    targetTeam,
    setTargetTeamId,
    quizIds,
    setQuizIds,
    copyQuizzes: () => targetTeam && mutation.mutate(targetTeam),
    isCopying: mutation.isPending,
    result: mutation.data,
  };
}
