import {View} from 'react-native';
import type {Schemas} from '../../../shared/api';
import {
  Column,
  Icon,
  makeStyles,
  Row,
  SummaryCard,
  Text,
} from '../../../shared/ui';
import {useEntryText} from '../hooks/useEntryText';
import {EntryAvatar} from './EntryAvatar';

type Entry = Schemas['LeaderboardEntry'];

const STEPS = [
  {rank: 2, height: 52},
  {rank: 1, height: 72},
  {rank: 3, height: 40},
];
const AVATAR_SIZE = 48;

export const PODIUM_SIZE = STEPS.length;

function PodiumEntry({entry}: {entry: Entry}) {
  const styles = useStyles();
  const text = useEntryText()(entry);
  return (
    <Column
      accessible
      role="group"
      aria-label={text.label}
      gap="none"
      align="center">
      {entry.rank === 1 && <Icon name="crown" color="gold" />}
      <View style={styles.avatarRing}>
        <EntryAvatar entry={entry} size={AVATAR_SIZE} />
      </View>
      <Text
        variant="smallStrong"
        color="onFill"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.name}>
        {text.shortName}
      </Text>
      <Text variant="caption" color="onFill" align="center">
        {text.score}
      </Text>
    </Column>
  );
}

/** The first three ranks; `entries` starts at rank 1. A free rank is an empty step. */
export function Podium({entries}: {entries: readonly Entry[]}) {
  const styles = useStyles();
  return (
    <SummaryCard style={styles.card}>
      <Row align="flex-end">
        {STEPS.map(({rank, height}) => (
          <Column key={rank} fill gap="xs">
            {rank <= entries.length && (
              <PodiumEntry entry={entries[rank - 1]} />
            )}
            <View aria-hidden style={[styles.step, {height}]}>
              <Text variant="headline" color="onFill" allowFontScaling={false}>
                {rank}
              </Text>
            </View>
          </Column>
        ))}
      </Row>
    </SummaryCard>
  );
}

const useStyles = makeStyles(({colors, radii, spacing}) => ({
  card: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: 0,
  },
  avatarRing: {
    marginBottom: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.onFill,
  },
  name: {maxWidth: '100%'},
  step: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
    backgroundColor: colors.onFillDivider,
  },
}));
