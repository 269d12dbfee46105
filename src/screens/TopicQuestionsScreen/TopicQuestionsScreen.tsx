import {useTranslation} from 'react-i18next';
import {KnowledgeSummary, useTopicQuestions} from '../../entities/knowledge';
import {loadNextPage} from '../../shared/api';
import type {StackScreenProps} from '../../shared/navigation';
import {
  EmptyState,
  List,
  QueryView,
  Screen,
  Skeleton,
  StackHeader,
} from '../../shared/ui';
import {QuestionCard} from './components/QuestionCard';

export function TopicQuestionsScreen({
  route,
}: StackScreenProps<'TopicQuestions'>) {
  const {t} = useTranslation('knowledge');
  const {topicId, memberId} = route.params;
  const query = useTopicQuestions(topicId, memberId);
  const firstPage = query.data?.pages[0];
  return (
    <Screen
      scroll={false}
      header={
        <StackHeader
          title={firstPage?.topic.name ?? t('topic.title')}
          subtitle={memberId && firstPage?.memberName}
        />
      }>
      <QueryView
        query={query}
        skeleton={<Skeleton heights={[108, 96, 96, 96]} />}>
        {({pages}) => (
          <List
            data={pages.flatMap(page => page.items)}
            keyExtractor={question => question.id}
            renderItem={({item}) => <QuestionCard question={item} />}
            onRefresh={query.refetch}
            onEndReached={() => loadNextPage(query)}
            ListHeaderComponent={
              pages[0].items.length > 0 ? (
                <KnowledgeSummary
                  progress={pages[0].topic.progress}
                  isOwn={!memberId}
                />
              ) : undefined
            }
            ListEmptyComponent={
              <EmptyState
                icon="cards-outline"
                title={t('topic.emptyTitle')}
                message={t('topic.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
