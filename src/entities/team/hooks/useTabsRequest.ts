import {useEffect, useState} from 'react';
import {navigationRef, type TabParamList} from '../../../shared/navigation';

export interface TabsRequest {
  teamId: string;
  tab?: keyof TabParamList;
}

/**
 * Returns a function that resets the stack to Tabs once `teamId` is active. Call
 * this hook above the navigator: a team change unmounts every team screen.
 */
export function useTabsRequest(activeTeamId: string | undefined) {
  const [request, setRequest] = useState<TabsRequest>();

  // The Tabs route exists only after the selection has rendered.
  useEffect(() => {
    if (request && request.teamId === activeTeamId) {
      const params = request.tab && {screen: request.tab};
      navigationRef.reset({routes: [{name: 'Tabs', params}]});
      setRequest(undefined);
    }
  }, [request, activeTeamId]);

  return setRequest;
}
