import {useTranslation} from 'react-i18next';
import {useQuestionReports} from '../../entities/question';
import {loadNextPage} from '../../shared/api';
import {
  EmptyState,
  List,
  QueryView,
  Screen,
  Skeleton,
  StackHeader,
} from '../../shared/ui';
import {ReportCard} from './components/ReportCard';

export function QuestionReportsScreen() {
  const {t} = useTranslation('content');
  const query = useQuestionReports();
  return (
    <Screen scroll={false} header={<StackHeader title={t('reports.title')} />}>
      <QueryView query={query} skeleton={<Skeleton heights={[220, 220]} />}>
        {({items}) => (
          <List
            data={items}
            renderItem={({item}) => <ReportCard report={item} />}
            onRefresh={query.refetch}
            onEndReached={() => loadNextPage(query)}
            ListEmptyComponent={
              <EmptyState
                icon="flag-checkered"
                tone="success"
                title={t('reports.emptyTitle')}
                message={t('reports.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
