import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles, Row} from '../../../shared/ui';

interface Props {
  verdicts: boolean[];
  cardCount: number;
}

/** One segment per card: correct, wrong, next or still to come. */
export function QuizProgress({verdicts, cardCount}: Props) {
  const {t} = useTranslation('quiz');
  const styles = useStyles();

  function getSegmentStyle(index: number) {
    if (index < verdicts.length) {
      return verdicts[index] ? styles.correct : styles.wrong;
    }
    return index === verdicts.length && styles.next;
  }

  return (
    <Row
      fill
      gap="xs"
      accessible
      role="progressbar"
      aria-label={t('progress')}
      aria-valuemin={0}
      aria-valuemax={cardCount}
      aria-valuenow={verdicts.length}>
      {Array.from({length: cardCount}, (_, index) => (
        <View key={index} style={[styles.segment, getSegmentStyle(index)]} />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({colors, radii}) => ({
  segment: {
    flex: 1,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.neutralContainer,
  },
  correct: {backgroundColor: colors.successBar},
  wrong: {backgroundColor: colors.errorBar},
  next: {backgroundColor: colors.primary},
}));
