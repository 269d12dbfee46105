import {useTranslation} from 'react-i18next';
import {useCycleText, usePastCycles} from '../../../entities/cycle';
import {loadNextPage, type Schemas} from '../../../shared/api';
import {useAppNavigation} from '../../../shared/navigation';
import {
  EmptyState,
  Icon,
  IconTile,
  List,
  ListRow,
  QueryView,
  Row,
  Skeleton,
  Text,
} from '../../../shared/ui';
import {useEntryText} from '../hooks/useEntryText';
import {EntryAvatar} from './EntryAvatar';

const AVATAR_SIZE = 40;

function PastCycleRow({cycle, winner}: Schemas['PastCycle']) {
  const {t} = useTranslation('leaderboard');
  const navigation = useAppNavigation();
  const dateRange = useCycleText().formatDateRange(cycle);
  const getEntryText = useEntryText();
  const openStandings = () =>
    navigation.navigate('CycleStandings', {cycleId: cycle.id});

  if (!winner) {
    return (
      <ListRow
        title={t('past.noWinner')}
        titleColor="textSecondary"
        subtitle={dateRange}
        leading={
          <IconTile
            round
            icon="trophy-outline"
            tone="neutral"
            size={AVATAR_SIZE}
          />
        }
        onPress={openStandings}
      />
    );
  }
  const {name, accuracy} = getEntryText(winner);
  return (
    <ListRow
      title={name}
      subtitle={dateRange}
      trailing={
        <Row gap="xs">
          <Text variant="bodyStrong">{accuracy}</Text>
          <Icon name="chevron-right" color="textSecondary" />
        </Row>
      }
      leading={<EntryAvatar entry={winner} size={AVATAR_SIZE} />}
      onPress={openStandings}
    />
  );
}

export function PastWinners() {
  const {t} = useTranslation('leaderboard');
  const query = usePastCycles();
  return (
    <QueryView query={query}>
      {pastCycles => (
        <List
          grouped
          data={pastCycles}
          keyExtractor={({cycle}) => cycle.id}
          renderItem={({item}) => <PastCycleRow {...item} />}
          onRefresh={query.refetch}
          onEndReached={() => loadNextPage(query)}
          ListEmptyComponent={
            <EmptyState
              icon="crown-outline"
              tone="warning"
              title={t('past.emptyTitle')}
              message={t('past.emptyMessage')}
            />
          }
          ListFooterComponent={
            query.isFetchingNextPage ? <Skeleton heights={[68]} /> : undefined
          }
        />
      )}
    </QueryView>
  );
}
