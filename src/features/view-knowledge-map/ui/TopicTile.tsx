import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  formatPercentKnown,
  KNOWLEDGE_STATES,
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
  const counts =
    progress.questionCount === 0
      ? [t('map.noQuestions')]
      : KNOWLEDGE_STATES.map(state =>
          t(`counts.${state}`, {count: progress[`${state}Count`]}),
        );
  return (
    <Card
      tone={tone}
      aria-label={[
        percent,
        name,
        ...counts,
        t(`states.${progress.state}`),
      ].join(', ')}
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
      <View style={styles.counts}>
        {counts.map(count => (
          <Text key={count} variant="caption" color={tone}>
            {count}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  counts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md},
  tile: {flexGrow: 1},
  name: {flexGrow: 1},
}));
