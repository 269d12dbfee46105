import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Schemas} from '../../../shared/api';
import {
  Icon,
  List,
  ListGroupItem,
  makeStyles,
  SummaryCard,
  Text,
} from '../../../shared/ui';
import {EntryRow} from './EntryRow';
import {Podium, PODIUM_SIZE} from './Podium';

interface Props {
  leaderboard: Schemas['Leaderboard'];
  onRefresh: () => Promise<unknown>;
}

/** The podium, a card of the other ranks, and a card of the unranked members. */
export function StandingsList({leaderboard, onRefresh}: Props) {
  const styles = useStyles();
  const {t} = useTranslation('leaderboard');
  const {cycle, entries} = leaderboard;
  const ranked = entries.filter(entry => entry.rank !== undefined);
  const rows = [
    ranked.slice(PODIUM_SIZE),
    entries.slice(ranked.length),
  ].flatMap(group =>
    group.map((entry, index) => ({
      entry,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    })),
  );

  return (
    <List
      data={rows}
      onRefresh={onRefresh}
      ListHeaderComponent={
        ranked.length > 0 ? (
          <Podium entries={ranked} />
        ) : (
          <SummaryCard style={styles.vacantPodium}>
            <Icon name="trophy-outline" size={40} color="gold" />
            <Text variant="section" color="onFill" align="center">
              {t(`nobodyRanked.${cycle.status}`)}
            </Text>
          </SummaryCard>
        )
      }
      renderItem={({item: {entry, isFirst, isLast}}) => (
        <View style={!isFirst && styles.joinedRow}>
          <ListGroupItem isFirst={isFirst} isLast={isLast}>
            <EntryRow entry={entry} requiredCount={cycle.requiredCount} />
          </ListGroupItem>
        </View>
      )}
      ListFooterComponent={
        cycle.status === 'open' ? (
          <Text variant="caption" color="textSecondary" align="center">
            {t('rule', {count: Math.max(1, cycle.requiredCount)})}
          </Text>
        ) : undefined
      }
    />
  );
}

const useStyles = makeStyles(({spacing}) => ({
  vacantPodium: {alignItems: 'center', gap: spacing.sm},
  // Cancels the list's gap between the rows of one card.
  joinedRow: {marginTop: -spacing.md},
}));
