import {MemberStatusChip} from '../../../entities/cycle';
import type {Schemas} from '../../../shared/api';
import {makeStyles, Row, Text} from '../../../shared/ui';
import {useEntryText} from '../hooks/useEntryText';
import {EntryAvatar} from './EntryAvatar';

interface Props {
  entry: Schemas['LeaderboardEntry'];
  requiredCount: number;
}

export function EntryRow({entry, requiredCount}: Props) {
  const styles = useStyles();
  const text = useEntryText()(entry);
  const isRanked = entry.rank !== undefined;
  return (
    <Row
      accessible
      role="group"
      aria-label={isRanked ? text.label : undefined}
      gap="md"
      style={[styles.row, entry.isCaller && styles.callerRow]}>
      {isRanked && (
        <Text variant="bodyStrong" color="textSecondary" style={styles.rank}>
          {entry.rank}
        </Text>
      )}
      <EntryAvatar entry={entry} />
      <Row fill wrap gap="xs" justify="space-between">
        <Text variant="bodyStrong" style={styles.name}>
          {text.shortName}
        </Text>
        {isRanked ? (
          <Row>
            <Text variant="bodyStrong">{text.accuracy}</Text>
            <Text
              variant="small"
              color="textSecondary"
              align="right"
              style={styles.duration}>
              {text.duration}
            </Text>
          </Row>
        ) : (
          <MemberStatusChip
            status={entry.status}
            quizCount={entry.quizCount}
            requiredCount={requiredCount}
          />
        )}
      </Row>
    </Row>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  row: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  callerRow: {backgroundColor: colors.primaryContainer},
  rank: {minWidth: 20},
  name: {flexShrink: 1},
  duration: {minWidth: 36, fontVariant: ['tabular-nums']},
}));
