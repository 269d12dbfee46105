import {useTranslation} from 'react-i18next';
import {TeamHeader} from '../../entities/team';
import {LeaderboardView} from '../../features/view-leaderboard';
import type {TabScreenProps} from '../../shared/navigation';
import {Screen, SegmentedControl} from '../../shared/ui';
import {TeamMapView} from './components/TeamMapView';
import {TeamMistakes} from './components/TeamMistakes';

const SEGMENTS = ['map', 'mistakes', 'leaderboard'] as const;

export function TeamScreen({navigation, route}: TabScreenProps<'Team'>) {
  const {t} = useTranslation(['knowledge', 'common']);
  const segment = route.params?.segment ?? 'map';
  return (
    <Screen
      scroll={false}
      header={<TeamHeader title={t('common:tabs.team')} />}>
      <SegmentedControl
        options={SEGMENTS.map(value => ({
          value,
          label: t(`segments.${value}`),
        }))}
        value={segment}
        onChange={value => navigation.setParams({segment: value})}
      />
      {segment === 'map' && <TeamMapView />}
      {segment === 'mistakes' && <TeamMistakes />}
      {segment === 'leaderboard' && <LeaderboardView />}
    </Screen>
  );
}
