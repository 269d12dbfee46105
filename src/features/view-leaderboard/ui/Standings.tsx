import type {UseQueryResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../shared/api';
import {EmptyState, QueryView, ScrollBody, Skeleton} from '../../../shared/ui';
import {NoAttempts} from './NoAttempts';
import {StandingsList} from './StandingsList';

interface Props {
  query: UseQueryResult<Schemas['Leaderboard']>;
}

/** One cycle's leaderboard in every state. It scrolls by itself. */
export function Standings({query}: Props) {
  const {t} = useTranslation('leaderboard');
  return (
    <QueryView query={query} skeleton={<Skeleton heights={[212, 120, 120]} />}>
      {leaderboard =>
        leaderboard.entries.some(entry => entry.quizCount > 0) ? (
          <StandingsList leaderboard={leaderboard} onRefresh={query.refetch} />
        ) : (
          <ScrollBody onRefresh={query.refetch}>
            {leaderboard.cycle.status === 'open' ? (
              <NoAttempts {...leaderboard} />
            ) : (
              <EmptyState
                icon="trophy-outline"
                tone="neutral"
                title={t('standings.emptyTitle')}
              />
            )}
          </ScrollBody>
        )
      }
    </QueryView>
  );
}
