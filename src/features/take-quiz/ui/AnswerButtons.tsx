import {useTranslation} from 'react-i18next';
import {Icon, makeStyles, Row, Text, Touchable} from '../../../shared/ui';

interface Props {
  disabled: boolean;
  onAnswer: (given: boolean) => void;
}

export function AnswerButtons({disabled, onAnswer}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch">
      <Touchable
        disabled={disabled}
        onPress={() => onAnswer(false)}
        style={[styles.button, styles.false]}>
        <Icon name="arrow-left" color="error" />
        <Text
          variant="section"
          color="error"
          {...labelProps}
          style={styles.label}>
          {t('false')}
        </Text>
      </Touchable>
      <Touchable
        disabled={disabled}
        onPress={() => onAnswer(true)}
        style={[styles.button, styles.true]}>
        <Text
          variant="section"
          color="success"
          {...labelProps}
          style={styles.label}>
          {t('true')}
        </Text>
        <Icon name="arrow-right" color="success" />
      </Touchable>
    </Row>
  );
}

// At large text sizes a label shrinks to one line instead of breaking mid-word.
const labelProps = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
};

const useStyles = makeStyles(({colors, radii, spacing}) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 64,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
  false: {backgroundColor: colors.errorContainer},
  true: {backgroundColor: colors.successContainer},
  label: {flexShrink: 1},
}));
