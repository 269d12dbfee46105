import {useQueries} from '@tanstack/react-query';
import {useTeams, type Team} from '../../../entities/team';
import {useApi} from '../../../shared/api';
import {buildMembersQuery} from '../../manage-members';

/** Returns the teams whose only admin is the user, as their member lists load. */
export function useSoleAdminTeams(): Team[] {
  const api = useApi();
  const {data: teams = []} = useTeams();
  const adminTeams = teams.filter(({role}) => role === 'admin');
  const memberQueries = useQueries({
    queries: adminTeams.map(({id}) => ({
      ...buildMembersQuery(api, id),
      staleTime: 0,
    })),
  });
  return adminTeams.filter(
    (_, index) =>
      memberQueries[index].data?.filter(({role}) => role === 'admin').length ===
      1,
  );
}
