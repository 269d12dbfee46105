import {useMutation} from '@tanstack/react-query';
import {useActiveTeam} from '../../../entities/team';
import {useApi} from '../../../shared/api';
import {useSnackbar} from '../../../shared/ui';
import {useShareCsv} from './useShareCsv';

const ROUTES = {
  questions: '/teams/{teamId}/question-export',
  template: '/teams/{teamId}/question-import/template',
} as const;

/** Shares a file in the import format: the team's questions, or the template. */
export function useQuestionExport(kind: keyof typeof ROUTES) {
  const api = useApi();
  const {id: teamId} = useActiveTeam();
  const shareCsv = useShareCsv();
  const {showError} = useSnackbar();
  const {mutate, isPending} = useMutation({
    mutationFn: async () =>
      shareCsv(kind, await api.downloadBytes(ROUTES[kind], {path: {teamId}})),
    onError: error => showError(error),
  });
  return {shareFile: () => mutate(), isSharing: isPending};
}
