import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  MAX_SEARCH_LENGTH,
  QuestionCard,
  useQuestions,
} from '../../../entities/question';
import {loadNextPage} from '../../../shared/api';
import {useAppNavigation} from '../../../shared/navigation';
import {
  EmptyState,
  List,
  QueryView,
  SearchField,
  Text,
} from '../../../shared/ui';
import {
  QuestionFilters,
  toQuestionFilter,
  type StatusFilter,
} from './QuestionFilters';
import {StartOptions} from './StartOptions';

interface Props {
  statusFilter: StatusFilter;
  onStatusFilterChange: (filter: StatusFilter) => void;
}

export function QuestionList({statusFilter, onStatusFilterChange}: Props) {
  const {t} = useTranslation('content');
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const [topicId, setTopicId] = useState<string>();
  const query = useQuestions({
    ...toQuestionFilter(statusFilter),
    topicId,
    search,
  });
  const isFiltered =
    search !== '' || topicId !== undefined || statusFilter !== 'all';
  const hasNoQuestions = useQuestions().data?.totalCount === 0;

  function clearFilters() {
    setSearch('');
    setTopicId(undefined);
    onStatusFilterChange('all');
  }

  const emptyState = hasNoQuestions ? (
    <EmptyState
      icon="comment-question-outline"
      title={t('questionList.emptyTitle')}
      message={t('questionList.emptyMessage')}>
      <StartOptions />
    </EmptyState>
  ) : (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('questionList.noMatchesTitle')}
      message={t('questionList.noMatchesMessage')}
      action={{label: t('questionList.clearFilters'), onPress: clearFilters}}
    />
  );

  return (
    <>
      {(isFiltered || !hasNoQuestions) && (
        <>
          <SearchField
            label={t('questionList.search')}
            value={search}
            onChangeText={setSearch}
            maxLength={MAX_SEARCH_LENGTH}
          />
          <QuestionFilters
            statusFilter={statusFilter}
            onStatusFilterChange={onStatusFilterChange}
            topicId={topicId}
            onTopicChange={setTopicId}
          />
        </>
      )}
      <QueryView query={query}>
        {({items, totalCount}) => (
          <List
            data={items}
            renderItem={({item}) => (
              <QuestionCard
                question={item}
                onPress={() =>
                  navigation.navigate('QuestionEditor', {questionId: item.id})
                }
              />
            )}
            onRefresh={query.refetch}
            onEndReached={() => loadNextPage(query)}
            ListHeaderComponent={
              totalCount > 0 ? (
                <Text variant="small" color="textSecondary" aria-live="polite">
                  {t('questionCount', {count: totalCount})}
                </Text>
              ) : undefined
            }
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryView>
    </>
  );
}
