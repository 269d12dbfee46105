import {useTranslation} from 'react-i18next';
import {useContentSummary} from '../../../entities/content';
import {useQuizzes, type Quiz} from '../../../entities/quiz';
import {loadNextPage} from '../../../shared/api';
import {
  Column,
  EmptyState,
  List,
  ListGroupItem,
  makeStyles,
  QueryView,
  SectionTitle,
} from '../../../shared/ui';
import {ContentNotices} from './ContentNotices';
import type {StatusFilter} from './QuestionFilters';
import {QuizRow} from './QuizRow';
import {StartOptions} from './StartOptions';

interface RowProps {
  quiz: Quiz;
  isFirst: boolean;
  isLast: boolean;
}

/** The server sorts by status, so each run of one status forms a section. */
function SectionedRow({quiz, isFirst, isLast}: RowProps) {
  const {t} = useTranslation('content');
  const styles = useStyles();
  return (
    <Column style={isLast && styles.lastRow}>
      {isFirst && (
        <SectionTitle title={t(`quizList.sections.${quiz.status}`)} />
      )}
      <ListGroupItem isFirst={isFirst} isLast={isLast}>
        <QuizRow quiz={quiz} />
      </ListGroupItem>
    </Column>
  );
}

interface Props {
  onShowQuestions: (filter: StatusFilter) => void;
}

export function QuizList({onShowQuestions}: Props) {
  const {t} = useTranslation('content');
  const styles = useStyles();
  const query = useQuizzes();
  const summaryQuery = useContentSummary();
  const summary = summaryQuery.data;

  return (
    <QueryView query={query}>
      {({items}) => (
        <List
          data={items}
          renderItem={({item, index}) => (
            <SectionedRow
              quiz={item}
              isFirst={items[index - 1]?.status !== item.status}
              isLast={items[index + 1]?.status !== item.status}
            />
          )}
          contentContainerStyle={styles.content}
          ListHeaderComponentStyle={styles.header}
          onRefresh={() =>
            Promise.all([query.refetch(), summaryQuery.refetch()])
          }
          onEndReached={() => loadNextPage(query)}
          ListHeaderComponent={
            summary && (
              <ContentNotices
                summary={summary}
                onShowQuestions={onShowQuestions}
              />
            )
          }
          ListEmptyComponent={
            <EmptyState
              icon="cards-outline"
              title={t('quizList.emptyTitle')}
              message={t('quizList.emptyMessage')}>
              <StartOptions canMakeQuiz={Boolean(summary?.approvedCount)} />
            </EmptyState>
          }
        />
      )}
    </QueryView>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  content: {flexGrow: 1, paddingHorizontal: spacing.lg},
  header: {marginBottom: spacing.sm},
  lastRow: {marginBottom: spacing.md},
}));
