import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useActiveTeam} from '../../../entities/team';
import {buildTeamKey, useApi, type Schemas} from '../../../shared/api';

export type StarterPack = Schemas['StarterPack'];

export function useStarterPacks() {
  const api = useApi();
  const {id: teamId, restaurantType} = useActiveTeam();
  const {language} = useTranslation().i18n;
  return useQuery({
    queryKey: buildTeamKey(
      teamId,
      'content',
      'starterPacks',
      restaurantType,
      language,
    ),
    queryFn: ({signal}) =>
      api.get('/teams/{teamId}/starter-packs', {path: {teamId}, signal}),
  });
}
