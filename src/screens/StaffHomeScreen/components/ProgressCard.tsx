import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useCycleText} from '../../../entities/cycle';
import {formatRank} from '../../../entities/home';
import type {Schemas} from '../../../shared/api';
import {formatPercent, getFraction} from '../../../shared/lib';
import {
  Column,
  makeStyles,
  ProgressRing,
  Row,
  SummaryCard,
  Text,
} from '../../../shared/ui';

// At 100 % text size. A narrower column wraps to its own line instead of breaking words.
const MIN_HEADLINE_WIDTH = 130;
const MIN_FIGURE_WIDTH = 72;

function Figure({value, label}: {value: string; label: string}) {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  return (
    <Column
      accessible
      gap="none"
      style={[styles.column, {flexBasis: MIN_FIGURE_WIDTH * fontScale}]}>
      <Text variant="headline" color="onFill">
        {value}
      </Text>
      <Text variant="caption" color="onFill">
        {label}
      </Text>
    </Column>
  );
}

function getHeadlineKey(progress: Schemas['CycleProgress']) {
  if (progress.isGoalMet) {
    return 'goalMet';
  }
  if (progress.completedCount >= progress.requiredCount) {
    return 'done';
  }
  return progress.isResting ? 'resting' : 'remaining';
}

type Props = Pick<Schemas['StaffHome'], 'cycle' | 'progress'>;

export function ProgressCard({cycle, progress}: Props) {
  const {t} = useTranslation('home');
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const {formatEndsAt} = useCycleText();
  const {requiredCount, rank} = progress;
  const completedCount = Math.min(progress.completedCount, requiredCount);
  return (
    <SummaryCard>
      <Row wrap gap="lg">
        <ProgressRing fraction={getFraction(completedCount, requiredCount)}>
          <Text
            role="img"
            aria-label={t('summary.completed', {completedCount, requiredCount})}
            variant="headline"
            color="onFill"
            maxFontSizeMultiplier={1.1}>
            {completedCount}/{requiredCount}
          </Text>
        </ProgressRing>
        <Column
          gap="xs"
          style={[styles.column, {flexBasis: MIN_HEADLINE_WIDTH * fontScale}]}>
          <Text variant="headline" color="onFill">
            {t(`summary.${getHeadlineKey(progress)}`, {
              count: requiredCount - completedCount,
            })}
          </Text>
          <Text variant="small" color="onFill">
            {formatEndsAt(cycle)}
          </Text>
        </Column>
      </Row>
      <Row wrap align="flex-start" style={styles.figures}>
        <Figure
          value={formatPercent(progress.correctCount, progress.answerCount)}
          label={t('summary.goal', {
            goal: formatPercent(progress.accuracyGoal),
          })}
        />
        <Figure
          value={formatRank(rank)}
          label={t(rank === undefined ? 'summary.unranked' : 'summary.rank')}
        />
        <Figure
          value={String(progress.streak)}
          label={t(`summary.streak.${cycle.length}`)}
        />
      </Row>
    </SummaryCard>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  column: {flexGrow: 1, flexShrink: 1},
  figures: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.onFillDivider,
  },
}));
