import {useEffect} from 'react';
import {navigationRef} from '../../../shared/navigation';
import {useTeamSelection} from './useActiveTeam';

/** Returns to Team choice when the user stops being a member of the open team. */
export function useLostAccessRedirect(): void {
  const {hasLostAccess} = useTeamSelection();
  useEffect(() => {
    if (hasLostAccess) {
      navigationRef.reset({routes: [{name: 'TeamChoice'}]});
    }
  }, [hasLostAccess]);
}
