import {useQueryClient} from '@tanstack/react-query';
import {useTeamSelection, type Team} from '../../../entities/team';
import {teamListKey} from '../../../shared/api';
import {navigationRef} from '../../../shared/navigation';

/** Returns a function that drops a left or deleted team and opens Team choice. */
export function useCloseTeam() {
  const queryClient = useQueryClient();
  const {selectTeam} = useTeamSelection();

  return function closeTeam(teamId: string) {
    navigationRef.reset({routes: [{name: 'TeamChoice'}]});
    selectTeam(null);
    queryClient.setQueryData<Team[]>(teamListKey, teams =>
      teams?.filter(({id}) => id !== teamId),
    );
    void queryClient.invalidateQueries({queryKey: teamListKey});
  };
}
