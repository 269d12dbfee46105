import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCycleText, useLeaderboard} from '../../../entities/cycle';
import {useActiveTeam} from '../../../entities/team';
import {Column, SegmentedControl} from '../../../shared/ui';
import {PastWinners} from './PastWinners';
import {Standings} from './Standings';

/** The open cycle's standings and the past winners. It fills its parent and scrolls by itself. */
export function LeaderboardView() {
  const {t} = useTranslation('leaderboard');
  const {formatPeriod} = useCycleText();
  const team = useActiveTeam();
  const query = useLeaderboard();
  const [segment, setSegment] = useState<'open' | 'past'>('open');
  const period = formatPeriod(query.data?.cycle.length ?? team.cycleLength);

  return (
    <Column fill>
      <SegmentedControl
        options={[
          {value: 'open', label: period},
          {value: 'past', label: t('past.tab')},
        ]}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'open' ? <Standings query={query} /> : <PastWinners />}
    </Column>
  );
}
