import {getFraction} from '../../../shared/lib';
import {
  Column,
  Icon,
  makeStyles,
  ProgressRing,
  Row,
  SummaryCard,
  Text,
} from '../../../shared/ui';

const MAX_LARGE_LABEL_LENGTH = 5;

interface Props {
  count: number;
  total: number;
  title: string;
  subtitle?: string;
  deadline?: string;
}

export function HeadlineCard({count, total, title, subtitle, deadline}: Props) {
  const styles = useStyles();
  const label = total === 0 ? '–' : `${count}/${total}`;
  return (
    <SummaryCard>
      <Row gap="lg">
        <ProgressRing fraction={getFraction(count, total)}>
          <Text
            variant={
              label.length > MAX_LARGE_LABEL_LENGTH ? 'smallStrong' : 'headline'
            }
            color="onFill"
            allowFontScaling={false}>
            {label}
          </Text>
        </ProgressRing>
        <Column fill gap="xs">
          <Text variant="headline" color="onFill" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="onFill">
              {subtitle}
            </Text>
          ) : null}
        </Column>
      </Row>
      {deadline ? (
        <Row style={styles.deadline}>
          <Icon name="clock-outline" size={18} color="onFill" />
          <Column fill>
            <Text variant="small" color="onFill">
              {deadline}
            </Text>
          </Column>
        </Row>
      ) : null}
    </SummaryCard>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  deadline: {
    marginBottom: -spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.onFillDivider,
  },
}));
