import {useTranslation} from 'react-i18next';
import {
  formatPercentKnown,
  KnowledgeBar,
  STATE_APPEARANCE,
} from '../../../entities/knowledge';
import type {Schemas} from '../../../shared/api';
import {Card, Icon, makeStyles, Row, Text} from '../../../shared/ui';

interface Props {
  topic: Schemas['TopicKnowledge'];
  onPress: () => void;
}

export function TopicTile({topic: {name, progress}, onPress}: Props) {
  const styles = useStyles();
  const {t} = useTranslation('knowledge');
  const {tone, icon} = STATE_APPEARANCE[progress.state];
  const percent = formatPercentKnown(progress.percentKnown);
  const known = t('counts.known', {count: progress.knownCount});
  const learning = t('counts.learning', {count: progress.learningCount});
  const unasked = t('counts.unasked', {count: progress.unaskedCount});
  const counts =
    progress.questionCount === 0
      ? t('map.noQuestions')
      : `${known} · ${learning}\n${unasked}`;
  return (
    <Card
      tone={tone}
      aria-label={`${name}, ${t(
        `states.${progress.state}`,
      )}, ${percent}, ${counts}`}
      onPress={onPress}
      style={styles.tile}>
      <Row justify="space-between">
        <Icon name={icon} color={tone} size={26} />
        <Text variant="headline" color={tone}>
          {percent}
        </Text>
      </Row>
      <Text variant="bodyStrong" style={styles.name}>
        {name}
      </Text>
      <KnowledgeBar progress={progress} trackColor="surface" />
      <Text variant="caption" color={tone}>
        {counts}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(() => ({
  tile: {flexGrow: 1},
  name: {flexGrow: 1},
}));
