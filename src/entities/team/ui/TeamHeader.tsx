import type {ReactNode} from 'react';
import {useAppNavigation} from '../../../shared/navigation';
import {TabHeader} from '../../../shared/ui';
import {useActiveTeam} from '../hooks/useActiveTeam';

interface Props {
  title: string;
  actions?: ReactNode;
}

/** The header of a tab. Its team name opens Team choice. */
export function TeamHeader(props: Props) {
  const navigation = useAppNavigation();
  return (
    <TabHeader
      {...props}
      teamName={useActiveTeam().name}
      onTeamPress={() => navigation.navigate('TeamChoice')}
    />
  );
}
