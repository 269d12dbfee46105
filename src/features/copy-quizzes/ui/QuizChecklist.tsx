import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useQuizzes, type Quiz} from '../../../entities/quiz';
import {limits, loadNextPage} from '../../../shared/api';
import {useAppNavigation} from '../../../shared/navigation';
import {
  Button,
  Checkbox,
  EmptyState,
  List,
  QueryView,
  SectionTitle,
} from '../../../shared/ui';

const MAX_QUIZ_COUNT = limits.CopyQuizzesRequest.quizIds.maxItems;

interface Props {
  header: ReactNode;
  selectedIds: string[];
  onChange: (quizIds: string[]) => void;
}

export function QuizChecklist({header, selectedIds, onChange}: Props) {
  const {t} = useTranslation(['transfer', 'content']);
  const navigation = useAppNavigation();
  const query = useQuizzes();

  function renderQuiz({id, title, status, questionIds}: Quiz) {
    const isSelected = selectedIds.includes(id);
    return (
      <Checkbox
        title={title}
        subtitle={`${t(`content:quizStatus.${status}`)} · ${t('questionCount', {
          count: questionIds.length,
        })}`}
        checked={isSelected}
        disabled={!isSelected && selectedIds.length === MAX_QUIZ_COUNT}
        onChange={checked =>
          onChange(
            checked
              ? [...selectedIds, id]
              : selectedIds.filter(other => other !== id),
          )
        }
      />
    );
  }

  function renderBulkAction(quizzes: Quiz[]) {
    if (query.hasNextPage || quizzes.length > MAX_QUIZ_COUNT) {
      return undefined;
    }
    const isAllSelected = selectedIds.length === quizzes.length;
    return (
      <Button
        compact
        variant="text"
        label={t(isAllSelected ? 'copy.clear' : 'copy.selectAll')}
        onPress={() => onChange(isAllSelected ? [] : quizzes.map(({id}) => id))}
      />
    );
  }

  return (
    <QueryView query={query}>
      {({items}) => (
        <List
          grouped
          data={items}
          extraData={selectedIds}
          renderItem={({item}) => renderQuiz(item)}
          onRefresh={query.refetch}
          onEndReached={() => loadNextPage(query)}
          ListHeaderComponent={
            items.length > 0 ? (
              <>
                {header}
                <SectionTitle
                  title={t('copy.quizzes')}
                  action={renderBulkAction(items)}
                />
              </>
            ) : undefined
          }
          ListEmptyComponent={
            <EmptyState
              icon="cards-outline"
              title={t('copy.noQuizTitle')}
              message={t('copy.noQuizMessage')}
              action={{
                label: t('import.makeQuiz'),
                onPress: () => navigation.navigate('QuizEditor'),
              }}
            />
          }
        />
      )}
    </QueryView>
  );
}
