import {useTranslation} from 'react-i18next';
import {useTitleColumnStyle} from '../layout/useTitleColumnStyle';
import {Column, Row} from '../primitives/Box';
import {Text} from '../primitives/Text';
import {makeStyles} from '../theme';
import {IconButton} from './IconButton';

const MIN_TITLE_WIDTH = 140;

interface Props {
  title: string;
  subtitle?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
}

/** A ListGroup row that changes `value` by `step` within `min` and `max`. */
export function Stepper({
  title,
  subtitle,
  value,
  min,
  max,
  step = 1,
  onChange,
  formatValue = String,
}: Props) {
  const styles = useStyles();
  const {t} = useTranslation();
  const titleColumn = useTitleColumnStyle(MIN_TITLE_WIDTH);
  return (
    <Row wrap justify="flex-end" style={styles.row}>
      <Column gap="none" style={titleColumn}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row gap="xs">
        <IconButton
          variant="tonal"
          icon="minus"
          label={t('field.decrease', {label: title})}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text
          variant="bodyStrong"
          align="center"
          aria-live="polite"
          style={styles.value}>
          {formatValue(value)}
        </Text>
        <IconButton
          variant="tonal"
          icon="plus"
          label={t('field.increase', {label: title})}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Row>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  row: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  value: {minWidth: 40},
}));
