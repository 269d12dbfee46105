import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useActiveTeam} from '../../../entities/team';
import type {Schemas} from '../../../shared/api';
import {formatDate, formatPercent, getFraction} from '../../../shared/lib';
import {Card, makeStyles, Row, SectionTitle, Text} from '../../../shared/ui';

const CHART_HEIGHT = 96;
const MAX_LABEL_SCALE = 1.2;

interface Props {
  trend: Schemas['TrendPoint'][];
  accuracyGoal: number;
}

export function AccuracyTrend({trend, accuracyGoal}: Props) {
  const styles = useStyles();
  const {t} = useTranslation('overview');
  const {timezone} = useActiveTeam();
  return (
    <>
      <SectionTitle title={t('trend.title')} />
      <Card>
        <Row gap="none" align="flex-start">
          {trend.map(({startsAt, isOpen, correctCount, answerCount}) => {
            const accuracy = formatPercent(correctCount, answerCount);
            const period = isOpen
              ? t('trend.now')
              : formatDate(startsAt, timezone);
            const height =
              CHART_HEIGHT * getFraction(correctCount, answerCount);
            return (
              <View
                key={startsAt}
                accessible
                role="img"
                aria-label={t('trend.bar', {period, accuracy})}
                style={styles.column}>
                <Text
                  variant="captionStrong"
                  color={isOpen ? 'primary' : 'text'}
                  maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                  {accuracy}
                </Text>
                <View style={styles.plot}>
                  <View
                    style={[styles.bar, isOpen && styles.openBar, {height}]}
                  />
                  <View
                    style={[styles.goalLine, {bottom: `${accuracyGoal}%`}]}
                  />
                </View>
                <Text
                  variant="caption"
                  color="textSecondary"
                  align="center"
                  maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                  {period}
                </Text>
              </View>
            );
          })}
        </Row>
        <Row justify="center">
          <View style={styles.legendLine} />
          <Text variant="caption" color="textSecondary">
            {t('trend.goal', {goal: accuracyGoal})}
          </Text>
        </Row>
      </Card>
    </>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  column: {flex: 1, alignItems: 'center', gap: spacing.xs},
  plot: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
    height: CHART_HEIGHT,
  },
  bar: {
    width: '64%',
    maxWidth: 40,
    minHeight: 2,
    borderRadius: 8,
    backgroundColor: colors.primary,
    opacity: 0.3,
  },
  openBar: {opacity: 1},
  goalLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1.5,
    backgroundColor: colors.successBar,
  },
  legendLine: {width: 16, height: 1.5, backgroundColor: colors.successBar},
}));
