import {useTranslation} from 'react-i18next';
import {useCycleText} from '../../../entities/cycle';
import {useMemberHistory} from '../../../entities/overview';
import {useActiveTeam} from '../../../entities/team';
import {RemindButton} from '../../../features/remind-members';
import {
  EmptyState,
  ListGroup,
  ListRow,
  QueryView,
  ScrollBody,
  SectionTitle,
} from '../../../shared/ui';
import {AttemptRow} from './AttemptRow';
import {ResultRow} from './ResultRow';

export function HistoryView({memberId}: {memberId: string}) {
  const {t} = useTranslation('overview');
  const {timezone, cycleLength} = useActiveTeam();
  const {formatPeriod, formatDateRange} = useCycleText();
  const query = useMemberHistory(memberId);
  return (
    <QueryView query={query}>
      {({current, cycles, attempts}) => (
        <ScrollBody onRefresh={query.refetch}>
          {current?.isBehind && (
            <ListGroup>
              <ListRow
                icon="account-clock-outline"
                tone="warning"
                title={t('person.behind')}
                action={
                  <RemindButton
                    memberId={memberId}
                    isReminded={current.wasRemindedToday}
                  />
                }
              />
            </ListGroup>
          )}
          <ListGroup>
            {current && (
              <ResultRow period={formatPeriod(cycleLength)} result={current} />
            )}
            {cycles.map(cycle => (
              <ResultRow
                key={cycle.startsAt}
                period={formatDateRange({...cycle, timezone})}
                result={cycle}
              />
            ))}
          </ListGroup>
          {attempts.length === 0 ? (
            <EmptyState
              icon="history"
              title={t('person.emptyTitle')}
              message={t('person.emptyMessage')}
            />
          ) : (
            <>
              <SectionTitle title={t('person.attempts')} />
              <ListGroup>
                {attempts.map(attempt => (
                  <AttemptRow
                    key={attempt.id}
                    attempt={attempt}
                    timezone={timezone}
                  />
                ))}
              </ListGroup>
            </>
          )}
        </ScrollBody>
      )}
    </QueryView>
  );
}
