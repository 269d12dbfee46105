import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import type {Schemas} from '../../../shared/api';
import {Chip, Column, makeStyles, Row, Text} from '../../../shared/ui';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useIsTextLong} from '../hooks/useIsTextLong';

interface Props {
  card: Schemas['Card'];
  cardIndex: number;
  cardCount: number;
}

export function StatementFace({card, cardIndex, cardCount}: Props) {
  const {t} = useTranslation('quiz');
  const styles = useStyles();
  const isLong = useIsTextLong(card.statement.length);
  const position = t('position', {number: cardIndex + 1, count: cardCount});
  useAnnouncement(`${position}. ${card.statement}`);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.face}>
      <Row justify="space-between">
        <Chip tone="primary" label={card.topicName} />
        <Text variant="small" color="textSecondary" style={styles.position}>
          {position}
        </Text>
      </Row>
      <Column justify="center" style={styles.statement}>
        <Text testID="quiz-statement" variant={isLong ? 'headline' : 'title'}>
          {card.statement}
        </Text>
      </Column>
      <Text variant="small" color="textSecondary" align="center">
        {t('swipeHint')}
      </Text>
    </ScrollView>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  face: {flexGrow: 1, gap: spacing.md, padding: spacing.xl},
  position: {flexShrink: 0},
  statement: {flexGrow: 1},
}));
