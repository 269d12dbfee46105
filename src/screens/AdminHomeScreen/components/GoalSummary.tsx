import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {useCycleText} from '../../../entities/cycle';
import {useActiveTeam} from '../../../entities/team';
import type {Schemas} from '../../../shared/api';
import {formatPercent} from '../../../shared/lib';
import {HeadlineCard} from './HeadlineCard';

type TrendPoint = Schemas['TrendPoint'];

function roundAccuracy({correctCount, answerCount}: TrendPoint): number {
  return Math.round((correctCount * 100) / answerCount);
}

/** Describes the open cycle's accuracy against the last earlier cycle with answers. */
function describeAccuracy(
  trend: TrendPoint[],
  t: TFunction<'overview'>,
): string | undefined {
  const [current, previous] = trend
    .filter(point => point.answerCount > 0)
    .reverse();
  if (!current?.isOpen) {
    return undefined;
  }
  const accuracy = formatPercent(roundAccuracy(current));
  const change = previous
    ? roundAccuracy(current) - roundAccuracy(previous)
    : 0;
  if (change === 0) {
    return t('summary.accuracy', {accuracy});
  }
  const key = change > 0 ? 'summary.accuracyUp' : 'summary.accuracyDown';
  return t(key, {accuracy, count: Math.abs(change)});
}

function getTitleKey({members, requiredCount}: Schemas['Overview']) {
  if (requiredCount === 0) {
    return 'nothingDue';
  }
  const isEveryoneResting =
    members.length > 0 && members.every(({status}) => status === 'resting');
  return isEveryoneResting ? 'allResting' : 'metGoal';
}

export function GoalSummary({overview}: {overview: Schemas['Overview']}) {
  const {t} = useTranslation('overview');
  const {formatEndsAt} = useCycleText();
  const {timezone} = useActiveTeam();
  const {members, trend, endsAt} = overview;
  const metGoalCount = members.filter(
    ({status}) => status === 'met_goal',
  ).length;
  const behindCount = members.filter(({isBehind}) => isBehind).length;
  return (
    <HeadlineCard
      count={metGoalCount}
      total={metGoalCount + behindCount}
      title={t(`summary.${getTitleKey(overview)}`, {count: metGoalCount})}
      subtitle={describeAccuracy(trend, t)}
      deadline={formatEndsAt({endsAt, timezone})}
    />
  );
}
