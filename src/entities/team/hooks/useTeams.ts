import {useQuery} from '@tanstack/react-query';
import {teamListKey, useApi} from '../../../shared/api';

export function useTeams() {
  const api = useApi();
  return useQuery({
    queryKey: teamListKey,
    queryFn: async ({signal}) => (await api.get('/teams', {signal})).items,
    meta: {persistence: 'essential'},
  });
}
