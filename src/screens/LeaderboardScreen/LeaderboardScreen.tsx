import {useTranslation} from 'react-i18next';
import {TimeLeftChip, useLeaderboard} from '../../entities/cycle';
import {TeamHeader} from '../../entities/team';
import {LeaderboardView} from '../../features/view-leaderboard';
import {Screen} from '../../shared/ui';

export function LeaderboardScreen() {
  const {t} = useTranslation('leaderboard');
  const cycle = useLeaderboard().data?.cycle;
  return (
    <Screen
      scroll={false}
      header={
        <TeamHeader
          title={t('title')}
          actions={cycle && <TimeLeftChip endsAt={cycle.endsAt} />}
        />
      }>
      <LeaderboardView />
    </Screen>
  );
}
