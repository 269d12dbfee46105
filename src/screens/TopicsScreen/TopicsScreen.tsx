import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTopics, type Topic} from '../../entities/topic';
import type {StackScreenProps} from '../../shared/navigation';
import {
  EmptyState,
  List,
  ListRow,
  QueryView,
  Screen,
  StackHeader,
  Text,
} from '../../shared/ui';
import {MergeTopicSheet} from './components/MergeTopicSheet';
import {RenameTopicSheet} from './components/RenameTopicSheet';

interface OpenSheet {
  name: 'rename' | 'merge';
  topic: Topic;
}

export function TopicsScreen({navigation}: StackScreenProps<'Topics'>) {
  const {t} = useTranslation('content');
  const query = useTopics();
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = () => setSheet(undefined);
  const mergeTargets = (query.data ?? []).filter(
    ({id}) => id !== sheet?.topic.id,
  );

  const formatSubtitle = (topic: Topic) =>
    [topic.translatedName, t('questionCount', {count: topic.questionCount})]
      .filter(Boolean)
      .join(' · ');

  return (
    <Screen scroll={false} header={<StackHeader title={t('topics.title')} />}>
      <QueryView query={query}>
        {topics => (
          <List
            grouped
            data={topics}
            onRefresh={query.refetch}
            renderItem={({item: topic}) => (
              <ListRow
                icon="tag-outline"
                title={topic.name}
                subtitle={formatSubtitle(topic)}
                onPress={() => setSheet({name: 'rename', topic})}
              />
            )}
            ListHeaderComponent={
              topics.length > 0 ? (
                <Text variant="small" color="textSecondary">
                  {t('topics.intro')}
                </Text>
              ) : undefined
            }
            ListEmptyComponent={
              <EmptyState
                icon="tag-multiple-outline"
                title={t('topics.emptyTitle')}
                message={t('topics.emptyMessage')}
                action={{
                  label: t('shortcuts.question.title'),
                  onPress: () => navigation.navigate('QuestionEditor'),
                }}
              />
            }
          />
        )}
      </QueryView>
      {sheet?.name === 'rename' && (
        <RenameTopicSheet
          topic={sheet.topic}
          onDismiss={closeSheet}
          onMerge={
            mergeTargets.length > 0
              ? () => setSheet({...sheet, name: 'merge'})
              : undefined
          }
        />
      )}
      {sheet?.name === 'merge' && (
        <MergeTopicSheet
          source={sheet.topic}
          targets={mergeTargets}
          onDismiss={closeSheet}
        />
      )}
    </Screen>
  );
}
