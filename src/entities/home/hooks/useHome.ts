import {useQuery} from '@tanstack/react-query';
import {buildTeamKey, useApi} from '../../../shared/api';
import {useLocalAttempts} from '../../attempt';
import {useActiveTeam} from '../../team';
import {mergeLocalAttempts} from '../model/mergeLocalAttempts';

/** Loads the staff Home. Its cached copy is what makes quizzes work offline. */
export function useHome({enabled = true} = {}) {
  const api = useApi();
  const teamId = useActiveTeam().id;
  const attempts = useLocalAttempts();
  return useQuery({
    queryKey: buildTeamKey(teamId, 'progress', 'home'),
    queryFn: ({signal}) =>
      api.get('/teams/{teamId}/home', {path: {teamId}, signal}),
    select: home => mergeLocalAttempts(home, attempts),
    meta: {persistence: 'essential'},
    enabled,
  });
}
