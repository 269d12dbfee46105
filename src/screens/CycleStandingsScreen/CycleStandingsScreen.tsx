import {useTranslation} from 'react-i18next';
import {useCycleLeaderboard, useCycleText} from '../../entities/cycle';
import {Standings} from '../../features/view-leaderboard';
import type {StackScreenProps} from '../../shared/navigation';
import {Screen, StackHeader} from '../../shared/ui';

export function CycleStandingsScreen({
  route,
}: StackScreenProps<'CycleStandings'>) {
  const {t} = useTranslation('leaderboard');
  const {formatDateRange} = useCycleText();
  const query = useCycleLeaderboard(route.params.cycleId);
  return (
    <Screen
      scroll={false}
      header={
        <StackHeader
          title={t('standings.title')}
          subtitle={query.data && formatDateRange(query.data.cycle)}
        />
      }>
      <Standings query={query} />
    </Screen>
  );
}
