import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {
  computeScore,
  getResult,
  type LocalAttempt,
} from '../../../entities/attempt';
import {formatRank} from '../../../entities/home';
import type {Schemas} from '../../../shared/api';
import {formatDuration} from '../../../shared/lib';
import {
  Card,
  Icon,
  makeStyles,
  Row,
  Text,
  type ColorName,
  type IconName,
} from '../../../shared/ui';

/** At 100 % text size. Tiles that do not fit wrap to the next line. */
const MIN_TILE_WIDTH = 88;

interface TileProps {
  value: string;
  label: string;
  color?: ColorName;
  icon?: IconName;
}

function Tile({value, label, color, icon}: TileProps) {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  return (
    <Card style={[styles.tile, {flexBasis: MIN_TILE_WIDTH * fontScale}]}>
      <Row accessible role="img" aria-label={`${label}: ${value}`} gap="xs">
        <Text variant="headline" color={color}>
          {value}
        </Text>
        {icon && <Icon name={icon} size={20} color={color} />}
      </Row>
      <Text aria-hidden variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </Card>
  );
}

const RANK_STYLES = {
  none: {},
  unchanged: {},
  new: {color: 'success', icon: 'arrow-up'},
  up: {color: 'success', icon: 'arrow-up'},
  down: {color: 'error', icon: 'arrow-down'},
} as const;

function getRankChange({rankBefore, rankAfter}: Schemas['AttemptResult']) {
  if (rankAfter === undefined) {
    return 'none';
  }
  if (rankBefore === undefined) {
    return 'new';
  }
  if (rankAfter === rankBefore) {
    return 'unchanged';
  }
  return rankAfter < rankBefore ? 'up' : 'down';
}

function RankTile({result}: {result: Schemas['AttemptResult']}) {
  const {t} = useTranslation('quiz');
  const change = getRankChange(result);
  return (
    <Tile
      value={formatRank(result.rankAfter)}
      label={t(`results.rank.${change}`, {rankBefore: result.rankBefore})}
      {...RANK_STYLES[change]}
    />
  );
}

export function ResultTiles({attempt}: {attempt: LocalAttempt}) {
  const {t} = useTranslation('quiz');
  const {correctCount, answerCount, durationMs} = computeScore(attempt);
  const result = getResult(attempt);
  return (
    <Row wrap align="stretch">
      <Tile value={formatDuration(durationMs)} label={t('results.time')} />
      <Tile
        value={String(answerCount - correctCount)}
        label={t('results.wrong')}
      />
      {result?.kind === 'counted' && <RankTile result={result} />}
    </Row>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
}));
